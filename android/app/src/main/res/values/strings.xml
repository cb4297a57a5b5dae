<resources>
    <string name="app_name">Restaurant POS</string>
</resources>
