<resources>
    <color name="navy">#0A3D62</color>
    <color name="teal">#007C8C</color>
    <color name="screen_background">#F4F5F7</color>
</resources>
