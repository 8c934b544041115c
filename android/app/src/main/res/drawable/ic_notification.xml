<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="52" android:viewportHeight="52">
  <group android:translateX="-28.5" android:translateY="-24">
    <path android:fillColor="#FFFFFF" android:pathData="M55,27 C66,36 73,49 75,62 L55,62 Z"/>
    <path android:fillColor="#FFFFFF" android:pathData="M52,33 L52,62 L35,62 C39,51 45,41 52,33 Z"/>
    <path android:fillColor="#FFFFFF" android:pathData="M32,65 L77,65 C75,70 72,73 68,73 L42,73 C38,73 34,70 32,65 Z"/>
  </group>
</vector>
