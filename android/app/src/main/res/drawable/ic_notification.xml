<?xml version="1.0" encoding="utf-8"?>
<!-- The leaves of assets/logo.svg as a status bar silhouette. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:translateX="12" android:translateY="13.9" android:scaleX="0.32" android:scaleY="0.32">
        <group android:rotation="0">
            <path android:fillColor="#FFFFFF" android:pathData="M0,-3 C-4,-10 -13,-15 -13,-24 a13,13 0 0 1 26,0 C13,-15 4,-10 0,-3 z" />
        </group>
        <group android:rotation="120">
            <path android:fillColor="#FFFFFF" android:pathData="M0,-3 C-4,-10 -13,-15 -13,-24 a13,13 0 0 1 26,0 C13,-15 4,-10 0,-3 z" />
        </group>
        <group android:rotation="240">
            <path android:fillColor="#FFFFFF" android:pathData="M0,-3 C-4,-10 -13,-15 -13,-24 a13,13 0 0 1 26,0 C13,-15 4,-10 0,-3 z" />
        </group>
    </group>
</vector>
