<resources>
    <color name="app_background">#0E1715</color>
    <color name="app_primary">#6FD3BC</color>
</resources>
