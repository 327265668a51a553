<?xml version="1.0" encoding="utf-8"?>
<!-- The gradient spans the central 72 dp, which the launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0h108v108h-108z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endX="78.6"
                android:endY="11.4"
                android:startX="29.4"
                android:startY="96.6"
                android:type="linear">
                <item android:color="@color/icon_gradient_1" android:offset="0" />
                <item android:color="@color/icon_gradient_2" android:offset="0.33" />
                <item android:color="@color/icon_gradient_3" android:offset="0.67" />
                <item android:color="@color/icon_gradient_4" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
</vector>
