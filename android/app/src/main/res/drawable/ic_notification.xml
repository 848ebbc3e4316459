<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="62" android:viewportHeight="62">
  <group android:translateX="-23" android:translateY="-23">
    <path android:pathData="M36.5,51 a17.5,17.5 0 1 0 35,0 a17.5,17.5 0 1 0 -35,0 Z M49.5,26.5 h9 M54,27 v6 M67.5,37.5 l2.8,-2.8 M54,51 l7,-7 M36,77 q4.5,-4 9,0 q4.5,4 9,0 q4.5,-4 9,0 q4.5,4 9,0" android:strokeColor="#FFFFFF" android:strokeWidth="4.4" android:strokeLineCap="round" />
  </group>
</vector>
