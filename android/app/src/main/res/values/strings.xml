<resources>
    <string name="app_name" translatable="false">Vanproof</string>
</resources>
