<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:pathData="M12,3L22,21H2ZM12,10V14M12,17.4V17.5" android:strokeColor="#FFFFFF"
    android:strokeWidth="2" android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
