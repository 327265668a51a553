<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="text_primary">#F4F3FA</color>
    <color name="text_secondary">#A5A3B8</color>
    <color name="background">#14121D</color>
    <color name="surface">#211E2E</color>
    <color name="fill">#2E2B3E</color>
    <color name="accent">#53EFAE</color>
    <color name="dialog_accent">#53EFAE</color>
    <color name="widget_gradient_1">#2F2A5E</color>
    <color name="widget_gradient_2">#16485A</color>
    <color name="widget_gradient_3">#12523F</color>
    <color name="widget_gradient_4">#3C5214</color>
</resources>
