<resources>
  <color name="accent">#BC4313</color>
  <color name="splashscreen_background">#FFF8F2</color>
</resources>
