<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="50"
    android:viewportHeight="50">
    <group android:translateX="-11" android:translateY="-11">
        <path
            android:pathData="M26,53h20a5.5,5.5 0 0 0 0,-11H27a5.5,5.5 0 0 1 0,-11h7"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M15.75,53a5.25,5.25 0 1 0 10.5,0a5.25,5.25 0 1 0 -10.5,0zM18.75,53a2.25,2.25 0 1 0 4.5,0a2.25,2.25 0 1 0 -4.5,0z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M46,36c-5.5,-6 -8.5,-10 -8.5,-14a8.5,8.5 0 0 1 17,0c0,4 -3,8 -8.5,14zM42.75,22a3.25,3.25 0 1 0 6.5,0a3.25,3.25 0 1 0 -6.5,0z" />
    </group>
</vector>
