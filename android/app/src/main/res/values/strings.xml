<resources>
    <string name="app_name">Bore Log Field</string>
</resources>
