<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp"
  android:viewportWidth="108" android:viewportHeight="108">
  <group android:translateX="0" android:translateY="0">
    <path android:pathData="M36.5,51 a17.5,17.5 0 1 0 35,0 a17.5,17.5 0 1 0 -35,0 Z" android:fillColor="#FBBF24" />
    <path android:pathData="M47,35.5 q-9,15.5 0,31 M61,35.5 q9,15.5 0,31" android:strokeColor="#C2610A" android:strokeWidth="1.2" android:strokeLineCap="round" />
    <path android:pathData="M36.5,51 a17.5,17.5 0 1 0 35,0 a17.5,17.5 0 1 0 -35,0 Z M49.5,26.5 h9 M54,27 v6 M67.5,37.5 l2.8,-2.8" android:strokeColor="#FFFFFF" android:strokeWidth="3.4" android:strokeLineCap="round" />
    <path android:pathData="M54,51 l7,-7" android:strokeColor="#0B1220" android:strokeWidth="2.8" android:strokeLineCap="round" />
    <path android:pathData="M51.4,51 a2.6,2.6 0 1 0 5.2,0 a2.6,2.6 0 1 0 -5.2,0 Z" android:fillColor="#0B1220" />
    <path android:pathData="M36,77 q4.5,-4 9,0 q4.5,4 9,0 q4.5,-4 9,0 q4.5,4 9,0" android:strokeColor="#38BDF8" android:strokeWidth="3.4" android:strokeLineCap="round" />
  </group>
</vector>
