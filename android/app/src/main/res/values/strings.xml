<resources>
  <string name="app_name">Boat Tracker</string>
</resources>