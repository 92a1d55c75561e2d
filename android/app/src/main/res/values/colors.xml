<resources>
  <color name="accent">#FFB800</color>
  <color name="accent_text">#B45309</color>
  <color name="heading">#0F172A</color>
  <color name="page">#F8FAFC</color>
</resources>
