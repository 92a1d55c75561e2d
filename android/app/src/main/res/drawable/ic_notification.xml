<!-- Android uses only the alpha channel. The glyph is "horse-variant" of Material Design Icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <group android:scaleX="1" android:scaleY="1" android:translateX="0" android:translateY="0">
    <path android:fillColor="#FFFFFF" android:pathData="M20 8V16L17 17L13.91 11.5C13.65 11.04 12.92 11.27 13 11.81L14 21L4 17L5.15 8.94C5.64 5.53 8.56 3 12 3H20L18.42 5.37C19.36 5.88 20 6.86 20 8Z" />
  </group>
</vector>
