<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#0B7A50</color>
    <color name="background">#F6F7F8</color>
    <color name="ic_launcher_background">#252233</color>
</resources>
