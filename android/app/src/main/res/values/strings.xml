<resources>
  <string name="app_name">Polo Timer</string>
</resources>