<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="64"
  android:viewportHeight="64">
  <path
    android:pathData="M13,9 L13,55 M52,10 L30,32 L52,54"
    android:strokeColor="#FFFFFFFF"
    android:strokeWidth="11"
    android:strokeLineCap="round"
    android:strokeLineJoin="round" />
</vector>
