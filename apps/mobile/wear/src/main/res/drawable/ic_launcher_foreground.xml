<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <path android:pathData="M39,47H69L80,72H28Z" android:fillColor="#1447E6"
    android:strokeColor="#FFFFFF" android:strokeWidth="1.5" android:strokeLineJoin="round" />
  <path android:pathData="M54,47V72" android:strokeColor="#FFFFFF" android:strokeWidth="1" />
  <path android:pathData="M32,56H76" android:strokeColor="#FFFFFF" android:strokeWidth="3" android:strokeLineCap="round" />
  <path android:pathData="M58,37a5,5 0,1 0,10 0a5,5 0,1 0,-10 0" android:fillColor="#FF8A1F" />
</vector>
