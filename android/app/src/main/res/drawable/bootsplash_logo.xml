<?xml version="1.0" encoding="utf-8"?>
<!-- A 96 dp icon on the 288 dp canvas of the system splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path android:pathData="M118,96h52a22,22 0 0 1 22,22v52a22,22 0 0 1 -22,22h-52a22,22 0 0 1 -22,-22v-52a22,22 0 0 1 22,-22z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endX="176.8"
                android:endY="87.2"
                android:startX="111.2"
                android:startY="200.8"
                android:type="linear">
                <item android:color="@color/icon_gradient_1" android:offset="0" />
                <item android:color="@color/icon_gradient_2" android:offset="0.33" />
                <item android:color="@color/icon_gradient_3" android:offset="0.67" />
                <item android:color="@color/icon_gradient_4" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
    <group
        android:scaleX="2.5"
        android:scaleY="2.5"
        android:translateX="114"
        android:translateY="114">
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
