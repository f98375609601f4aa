<resources>
    <string name="app_name">Droplight</string>
</resources>
