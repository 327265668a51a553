<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The mark, on a 24-unit grid. -->
    <string name="brand_mark_ring_path" translatable="false">M12,3a9,9 0 1 0 9,9</string>
    <string name="brand_mark_dot_path" translatable="false">M18.4,3.4a2.2,2.2 0 1 0 0,4.4a2.2,2.2 0 1 0 0,-4.4z</string>
</resources>
