<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="text_primary">#252233</color>
    <color name="text_secondary">#646A76</color>
    <color name="background">#F6F7F8</color>
    <color name="surface">#FFFFFF</color>
    <color name="fill">#EEF1F2</color>
    <color name="accent">#10BC74</color>
    <color name="dialog_accent">#0A7548</color>
    <color name="widget_gradient_1">@color/icon_gradient_1</color>
    <color name="widget_gradient_2">@color/icon_gradient_2</color>
    <color name="widget_gradient_3">@color/icon_gradient_3</color>
    <color name="widget_gradient_4">@color/icon_gradient_4</color>

    <!-- The icon is the same in both themes. -->
    <color name="ink">#252233</color>
    <color name="icon_gradient_1">#D1CCFF</color>
    <color name="icon_gradient_2">#8CE6F3</color>
    <color name="icon_gradient_3">#7AF0C4</color>
    <color name="icon_gradient_4">#C7FB33</color>
</resources>
