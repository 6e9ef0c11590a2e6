<resources>
    <string name="app_name">Darsxona</string>
</resources>
