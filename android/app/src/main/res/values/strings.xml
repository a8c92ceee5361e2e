<resources>
    <string name="app_name">Limbal</string>
</resources>
