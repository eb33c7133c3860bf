<resources>
    <!-- app_background and app_primary repeat src/config/theme.js. -->
    <color name="app_background">#F5F2ED</color>
    <color name="app_primary">#006657</color>
    <color name="logo_background">#0B4A40</color>
</resources>
