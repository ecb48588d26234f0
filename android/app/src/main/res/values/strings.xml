<resources>
    <string name="app_name">LawReader</string>
</resources>
