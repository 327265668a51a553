<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_gradient"
    android:orientation="vertical"
    android:padding="14dp">

    <ImageView
        android:layout_width="24dp"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:importantForAccessibility="no"
        android:scaleType="fitStart"
        android:src="@drawable/brand_mark" />

    <TextView
        style="@style/WidgetPreviewText"
        android:text="@string/widget_net_worth_label" />

    <TextView
        style="@style/WidgetPreviewText.Bold"
        android:text="@string/widget_preview_net_worth"
        android:textSize="24sp" />
</LinearLayout>
