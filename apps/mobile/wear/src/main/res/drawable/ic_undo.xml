<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:pathData="M8,4L3,9L8,14M3,9H15a6,6 0,0 1,0 12H10" android:strokeColor="#FFFFFF"
    android:strokeWidth="2.2" android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
