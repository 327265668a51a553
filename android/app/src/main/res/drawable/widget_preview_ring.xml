<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="80dp"
    android:height="80dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <path
        android:pathData="M40,4a36,36 0 1 1 0,72a36,36 0 1 1 0,-72"
        android:strokeColor="@color/fill"
        android:strokeWidth="8" />
    <path
        android:pathData="M40,4a36,36 0 1 1 0,72a36,36 0 1 1 0,-72"
        android:strokeColor="@color/accent"
        android:strokeLineCap="round"
        android:strokeWidth="8"
        android:trimPathEnd="0.22" />
</vector>
