<!-- Matches src/screens/system/LaunchScreen.jsx, which follows it. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/window_background" />
    <item android:width="96dp" android:height="96dp" android:gravity="center">
        <shape>
            <solid android:color="@color/brand" />
            <corners android:radius="27dp" />
        </shape>
    </item>
    <item
        android:width="155dp"
        android:height="155dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
