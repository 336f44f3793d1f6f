<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M6,8 a6,6 0 1 0 12,0 a6,6 0 1 0 -12,0 z M15.477,12.89 l1.515,8.526 a0.5,0.5 0 0 1 -0.81,0.47 l-3.58,-2.687 a1,1 0 0 0 -1.197,0 l-3.586,2.686 a0.5,0.5 0 0 1 -0.81,-0.469 l1.514,-8.526"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
