<?xml version="1.0" encoding="utf-8"?>
<!-- Also the monochrome layer, of which the launcher uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.875"
        android:scaleY="1.875"
        android:translateX="31.5"
        android:translateY="31.5">
        <path
            android:pathData="@string/brand_mark_ring_path"
            android:strokeColor="@color/ink"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
        <path
            android:fillColor="@color/ink"
            android:pathData="@string/brand_mark_dot_path" />
    </group>
</vector>
