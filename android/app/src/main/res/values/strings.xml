<resources>
    <string name="app_name">Strumwright</string>
</resources>
