<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Farthing</string>

    <string name="widget_net_worth_label">Net worth</string>
    <string name="widget_net_worth_description">What you own, less what you owe.</string>
    <string name="widget_goal_progress_label">Goal progress</string>
    <string name="widget_goal_progress_description">How far you’ve come, with no amounts on show.</string>
    <string name="widget_overview_label">Net worth and goal</string>
    <string name="widget_overview_description">Your net worth, goal progress and monthly amount. Part of Farthing Pro.</string>

    <string name="widget_no_data_title">No data yet</string>
    <string name="widget_no_data_detail">Open Farthing to get started.</string>
    <string name="widget_locked_title">Unlock with Farthing Pro</string>
    <string name="widget_locked_detail">See your net worth and your goal side by side.</string>

    <!-- Illustrative figures for the widget picker. -->
    <string name="widget_preview_net_worth">£248,310</string>
    <string name="widget_preview_progress" formatted="false">22%</string>
    <string name="widget_preview_goal_name">Retire early</string>
    <string name="widget_preview_monthly">£651 a month</string>
</resources>
