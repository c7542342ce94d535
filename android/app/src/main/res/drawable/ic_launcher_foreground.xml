<!-- The path data is that of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/accent"
        android:fillType="evenOdd"
        android:pathData="M54,27 C68,27 79,31 79,42 C79,54 66,74 58.5,80.5 C55.8,82.8 52.2,82.8 49.5,80.5 C42,74 29,54 29,42 C29,31 40,27 54,27 Z
            M37.4,45.3 a1.8,1.8 0 0 1 3.6,0 v7.4 a1.8,1.8 0 0 1 -3.6,0 Z
            M44.5,40.1 a1.6,1.6 0 0 1 3.2,0 v17.8 a1.6,1.6 0 0 1 -3.2,0 Z
            M51.2,34.9 a1.4,1.4 0 0 1 2.8,0 v28.2 a1.4,1.4 0 0 1 -2.8,0 Z
            M57.5,41.7 a1.2,1.2 0 0 1 2.4,0 v14.6 a1.2,1.2 0 0 1 -2.4,0 Z
            M63.4,37.5 a1,1 0 0 1 2,0 v23 a1,1 0 0 1 -2,0 Z
            M68.9,44.8 a0.8,0.8 0 0 1 1.6,0 v8.4 a0.8,0.8 0 0 1 -1.6,0 Z" />
</vector>
