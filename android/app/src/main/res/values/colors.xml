<resources>
  <color name="brand">#1E40AF</color>
</resources>
