<resources>
    <string name="app_name">Fieldstride</string>
</resources>
