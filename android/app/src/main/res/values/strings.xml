<resources>
    <string name="app_name">Melilot</string>
</resources>
