<resources>
    <string name="app_name">Belter</string>
</resources>
