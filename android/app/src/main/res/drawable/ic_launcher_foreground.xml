<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <path android:fillColor="#FFFFFF" android:pathData="M55,27 C66,36 73,49 75,62 L55,62 Z"/>
  <path android:fillColor="#FFFFFF" android:pathData="M52,33 L52,62 L35,62 C39,51 45,41 52,33 Z"/>
  <path android:fillColor="#F1DFA9" android:pathData="M32,65 L77,65 C75,70 72,73 68,73 L42,73 C38,73 34,70 32,65 Z"/>
  <path android:fillColor="#F08AD2" android:pathData="M43.8,79.5 a2.2,2.2 0 1,0 4.4,0 a2.2,2.2 0 1,0 -4.4,0 Z M52.6,79.5 a1.9,1.9 0 1,0 3.8,0 a1.9,1.9 0 1,0 -3.8,0 Z M61,79.5 a1.5,1.5 0 1,0 3,0 a1.5,1.5 0 1,0 -3,0 Z"/>
</vector>
