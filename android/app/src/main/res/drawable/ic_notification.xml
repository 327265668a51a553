<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="@string/brand_mark_ring_path"
        android:strokeColor="@android:color/white"
        android:strokeLineCap="round"
        android:strokeWidth="3" />
    <path
        android:fillColor="@android:color/white"
        android:pathData="@string/brand_mark_dot_path" />
</vector>
