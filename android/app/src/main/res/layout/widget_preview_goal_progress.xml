<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@color/surface"
    android:gravity="center"
    android:orientation="vertical">

    <TextView
        style="@style/WidgetPreviewText.Bold"
        android:layout_width="72dp"
        android:layout_height="72dp"
        android:layout_marginBottom="4dp"
        android:background="@drawable/widget_preview_ring"
        android:gravity="center"
        android:text="@string/widget_preview_progress" />

    <TextView
        style="@style/WidgetPreviewText"
        android:text="@string/widget_preview_goal_name"
        android:textColor="@color/text_secondary" />
</LinearLayout>
