<resources>
    <string name="app_name">Plimsoll</string>
</resources>
