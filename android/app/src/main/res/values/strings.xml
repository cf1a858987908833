<resources>
    <string name="app_name">Dotworth</string>
</resources>
