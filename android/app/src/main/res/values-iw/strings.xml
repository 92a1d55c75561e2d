<resources>
  <string name="app_name">דהרה</string>
</resources>
