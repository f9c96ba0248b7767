<resources>
    <string name="app_name">TenTurns</string>
</resources>
