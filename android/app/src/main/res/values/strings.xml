<resources>
    <string name="app_name">Sparekey</string>
</resources>
