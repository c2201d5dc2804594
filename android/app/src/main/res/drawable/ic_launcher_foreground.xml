<!-- Written by dev/icons/generate.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path
            android:pathData="M30,36H78M30,48H78M30,60H78M30,72H78"
            android:strokeAlpha="1"
            android:strokeColor="#4f46e5"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.6" />
        <path
            android:pathData="M31,36H41V72H53V60H66V48H77"
            android:strokeAlpha="1"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.6" />
    </group>
</vector>
