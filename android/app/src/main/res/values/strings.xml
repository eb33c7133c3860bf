<resources>
    <string name="app_name" translatable="false">Melilot</string>
</resources>
