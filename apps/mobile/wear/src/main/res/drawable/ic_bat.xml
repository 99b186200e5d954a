<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:pathData="M5,9a7,7 0,1 0,14 0a7,7 0,1 0,-14 0" android:fillColor="#FFFFFF" />
  <path android:pathData="M8,14L4,20" android:strokeColor="#FFFFFF" android:strokeWidth="3.5" android:strokeLineCap="round" />
  <path android:pathData="M17,19.5a2.5,2.5 0,1 0,5 0a2.5,2.5 0,1 0,-5 0" android:fillColor="#FFFFFF" />
</vector>
