<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:baselineAligned="false"
    android:orientation="horizontal">

    <include
        layout="@layout/widget_preview_net_worth"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="1" />

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="1"
        android:background="@color/surface"
        android:gravity="center"
        android:orientation="vertical">

        <include
            layout="@layout/widget_preview_goal_progress"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content" />

        <TextView
            style="@style/WidgetPreviewText.Bold"
            android:text="@string/widget_preview_monthly" />
    </LinearLayout>
</LinearLayout>
