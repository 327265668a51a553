<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="100dp"
    android:height="100dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path android:pathData="M0,0h100v100h-100z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endX="84.2"
                android:endY="-9.2"
                android:startX="15.8"
                android:startY="109.2"
                android:type="linear">
                <item android:color="@color/widget_gradient_1" android:offset="0" />
                <item android:color="@color/widget_gradient_2" android:offset="0.33" />
                <item android:color="@color/widget_gradient_3" android:offset="0.67" />
                <item android:color="@color/widget_gradient_4" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
</vector>
