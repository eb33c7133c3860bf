<resources>
    <style name="BaseAppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The date and time pickers, the text cursor and the selection handles use colorAccent. -->
        <item name="colorAccent">@color/app_primary</item>
        <item name="colorPrimary">@color/logo_background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Visible until React draws its first frame. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/app_background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <style name="AppTheme" parent="BaseAppTheme" />
</resources>
