<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item>
    <shape>
      <solid android:color="@color/accent" />
      <corners android:radius="20dp" />
    </shape>
  </item>
  <item android:drawable="@drawable/ic_launcher_foreground" />
</layer-list>
