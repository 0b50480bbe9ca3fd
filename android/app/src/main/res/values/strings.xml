<resources>
    <string name="app_name">Pitchline</string>
</resources>
