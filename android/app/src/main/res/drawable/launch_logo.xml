<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg at 96 dp, centred on the 288 dp canvas of the Android 12 splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path android:fillColor="@color/logo_background" android:pathData="M120,96 h48 a24,24 0 0 1 24,24 v48 a24,24 0 0 1 -24,24 h-48 a24,24 0 0 1 -24,-24 v-48 a24,24 0 0 1 24,-24 z" />
    <group android:translateX="144" android:translateY="147">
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
