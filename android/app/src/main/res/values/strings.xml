<resources>
    <string name="app_name">Farthing</string>
</resources>
