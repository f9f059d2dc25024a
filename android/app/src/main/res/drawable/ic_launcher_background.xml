<vector xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:aapt="http://schemas.android.com/aapt"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path android:pathData="M0,0H108V108H0Z">
    <aapt:attr name="android:fillColor">
      <gradient
        android:type="linear"
        android:startX="54" android:startY="14" android:startColor="#EC6F86"
        android:endX="54" android:endY="50" android:endColor="#FFB585" />
    </aapt:attr>
  </path>
</vector>
