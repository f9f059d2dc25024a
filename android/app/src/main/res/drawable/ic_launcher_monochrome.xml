<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:scaleX="2.1" android:scaleY="2.1" android:translateX="28.8" android:translateY="26.3">
    <path android:fillColor="#000000" android:pathData="M5.5,11.5a6.5,6.5 0 0 1 13,0Z" />
    <path
      android:pathData="M2,15.4q2,-1.6 4,0t4,0t4,0t4,0t4,0M6,19.4q2,1.6 4,0t4,0t4,0"
      android:strokeColor="#000000"
      android:strokeLineCap="round"
      android:strokeWidth="1.7" />
  </group>
</vector>
