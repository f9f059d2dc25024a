<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp"
  android:height="288dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:scaleX="1.8" android:scaleY="1.8" android:translateX="32.4" android:translateY="30.2">
    <path android:fillColor="@color/accent" android:pathData="M5.5,11.5a6.5,6.5 0 0 1 13,0Z" />
    <path
      android:pathData="M2,15.4q2,-1.6 4,0t4,0t4,0t4,0t4,0M6,19.4q2,1.6 4,0t4,0t4,0"
      android:strokeColor="@color/accent"
      android:strokeLineCap="round"
      android:strokeWidth="1.7" />
  </group>
</vector>
