<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@array/android_wear_capabilities">
  <color name="launcher_background">#0A1A4A</color>
  <string-array name="android_wear_capabilities" translatable="false">
    <item>table_tennis_watch</item>
  </string-array>
</resources>
