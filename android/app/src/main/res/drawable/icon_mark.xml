<!-- The drawing of web/public/icon.svg, a bore path under a ground line, inside a launcher's safe circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path android:pathData="M10,22h44" android:strokeColor="#FFFFFF" android:strokeAlpha="0.6"
            android:strokeWidth="3" android:strokeLineCap="round" />
        <path android:pathData="M14,22c4,16 10,22 18,22s14,-6 18,-22" android:strokeColor="#FFFFFF"
            android:strokeWidth="5" android:strokeLineCap="round" />
        <path android:pathData="M26.5,44a5.5,5.5 0 1 0 11,0a5.5,5.5 0 1 0 -11,0z" android:fillColor="#FFFFFF" />
    </group>
</vector>
