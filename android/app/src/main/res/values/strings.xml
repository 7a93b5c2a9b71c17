<resources>
    <string name="app_name">Deskrover</string>
</resources>
