<?xml version="1.0" encoding="utf-8"?>
<!-- The same values as in src/constants/theme.ts. -->
<resources>
    <color name="background">#0a0a0a</color>
    <color name="accent">#2ed373</color>
</resources>
