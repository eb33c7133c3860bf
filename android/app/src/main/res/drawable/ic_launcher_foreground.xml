<?xml version="1.0" encoding="utf-8"?>
<!-- The leaves of assets/logo.svg, inside the 66 dp safe zone. A themed icon uses only their alpha. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="54" android:translateY="55" android:scaleX="0.7" android:scaleY="0.7">
        <group android:rotation="0">
            <path android:fillColor="#E2BE7E" android:pathData="M0,-3 C-4,-10 -13,-15 -13,-24 a13,13 0 0 1 26,0 C13,-15 4,-10 0,-3 z" />
        </group>
        <group android:rotation="120">
            <path android:fillColor="#DFF0E9" android:pathData="M0,-3 C-4,-10 -13,-15 -13,-24 a13,13 0 0 1 26,0 C13,-15 4,-10 0,-3 z" />
        </group>
        <group android:rotation="240">
            <path android:fillColor="#DFF0E9" android:pathData="M0,-3 C-4,-10 -13,-15 -13,-24 a13,13 0 0 1 26,0 C13,-15 4,-10 0,-3 z" />
        </group>
    </group>
</vector>
