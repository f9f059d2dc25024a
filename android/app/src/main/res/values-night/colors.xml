<resources>
  <color name="accent">#FF9D6B</color>
  <color name="splashscreen_background">#1B1428</color>
</resources>
