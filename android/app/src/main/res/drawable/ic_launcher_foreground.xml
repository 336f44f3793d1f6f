<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="56"
    android:viewportHeight="56">
    <group
        android:translateX="16"
        android:translateY="16">
        <path
            android:pathData="M6,8 a6,6 0 1 0 12,0 a6,6 0 1 0 -12,0 z M15.477,12.89 l1.515,8.526 a0.5,0.5 0 0 1 -0.81,0.47 l-3.58,-2.687 a1,1 0 0 0 -1.197,0 l-3.586,2.686 a0.5,0.5 0 0 1 -0.81,-0.469 l1.514,-8.526"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="1.7" />
        <path
            android:fillColor="#F59E0B"
            android:pathData="M12.00,5.00 L12.82,6.97 L14.95,7.14 L13.33,8.53 L13.82,10.61 L12.00,9.50 L10.18,10.61 L10.67,8.53 L9.05,7.14 L11.18,6.97 z" />
    </group>
</vector>
