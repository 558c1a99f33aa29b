<resources>
    <string name="app_name">Starwake</string>
</resources>
