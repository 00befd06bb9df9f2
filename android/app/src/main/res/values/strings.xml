<resources>
    <string name="app_name">Brushbook</string>
</resources>
