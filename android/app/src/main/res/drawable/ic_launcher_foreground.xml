<!-- Inside the 66 dp safe zone of an adaptive icon. The glyph is "horse-variant" of Material Design Icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:scaleX="1.875" android:scaleY="1.875" android:translateX="31.5" android:translateY="31.5">
    <path android:fillColor="#0F172A" android:pathData="M20 8V16L17 17L13.91 11.5C13.65 11.04 12.92 11.27 13 11.81L14 21L4 17L5.15 8.94C5.64 5.53 8.56 3 12 3H20L18.42 5.37C19.36 5.88 20 6.86 20 8Z" />
  </group>
</vector>
