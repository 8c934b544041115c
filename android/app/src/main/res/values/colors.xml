<resources>
  <color name="colorPrimary">#0A5384</color>
  <color name="ic_launcher_background">#0B2A42</color>
</resources>
