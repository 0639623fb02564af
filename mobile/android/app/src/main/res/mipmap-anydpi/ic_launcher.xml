<?xml version="1.0" encoding="utf-8"?>
<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <path
        android:fillColor="#6200EE"
        android:pathData="M2,36a34,34 0 1,0 68,0a34,34 0 1,0 -68,0" />
    <group android:translateX="-18" android:translateY="-18">
        <path
            android:pathData="M38,54a16,16 0 1,0 32,0a16,16 0 1,0 -32,0M29,54h50"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
    </group>
</vector>
