<!-- Android 12 and later draw the launcher icon by themselves. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:drawable="@drawable/icon_tile" android:gravity="center" android:width="96dp" android:height="96dp" />
</layer-list>
