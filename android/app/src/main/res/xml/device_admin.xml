<?xml version="1.0" encoding="utf-8"?>
<!-- Lock task mode needs the device owner role and no administrator policy. -->
<device-admin>
    <uses-policies />
</device-admin>
