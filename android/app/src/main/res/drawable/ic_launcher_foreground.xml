<?xml version="1.0" encoding="utf-8"?>
<!-- npm run generate:assets -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="128"
    android:viewportHeight="128">
    <group android:translateX="32" android:translateY="32">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M32 2 56.5 10.5V30C56.5 45.5 46.5 56.5 32 62 17.5 56.5 7.5 45.5 7.5 30V10.5Z" />
        <path
            android:fillColor="#0F3460"
            android:fillType="evenOdd"
            android:pathData="M16.25 30.5A15.75 15.75 0 1 0 47.75 30.5A15.75 15.75 0 1 0 16.25 30.5ZM19.75 30.5A12.25 12.25 0 1 0 44.25 30.5A12.25 12.25 0 1 0 19.75 30.5Z" />
        <path
            android:fillColor="#FF8A4C"
            android:fillType="evenOdd"
            android:pathData="M26 30.5A6 6 0 1 0 38 30.5A6 6 0 1 0 26 30.5Z" />
    </group>
</vector>
