<vector xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:aapt="http://schemas.android.com/aapt"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path android:pathData="M0,50H108V108H0Z">
    <aapt:attr name="android:fillColor">
      <gradient
        android:type="linear"
        android:startX="54" android:startY="50" android:startColor="#2B8398"
        android:endX="54" android:endY="94" android:endColor="#123C55" />
    </aapt:attr>
  </path>
  <group android:scaleX="2.4" android:scaleY="2.4" android:translateX="25.2" android:translateY="22.4">
    <path android:fillColor="#FFF6DA" android:pathData="M5.5,11.5a6.5,6.5 0 0 1 13,0Z" />
    <path
      android:pathData="M2,15.4q2,-1.6 4,0t4,0t4,0t4,0t4,0M6,19.4q2,1.6 4,0t4,0t4,0"
      android:strokeColor="#FFF6DA"
      android:strokeLineCap="round"
      android:strokeWidth="1.7" />
  </group>
</vector>
