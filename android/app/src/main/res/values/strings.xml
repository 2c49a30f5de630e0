<resources>
    <string name="app_name">Pascaline</string>
</resources>
