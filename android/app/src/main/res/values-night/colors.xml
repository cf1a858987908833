<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#53EFAE</color>
    <color name="background">#14121D</color>
</resources>
