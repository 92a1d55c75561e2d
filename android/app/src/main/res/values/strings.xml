<resources>
  <string name="app_name">Dahara</string>
</resources>
