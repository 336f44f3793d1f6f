<resources>
    <string name="app_name">Saakh</string>
</resources>
