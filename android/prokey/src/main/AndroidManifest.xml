<?xml version="1.0" encoding="utf-8"?>
<!-- Sconce Pro is active while this package is installed from Google Play. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <application
        android:allowBackup="false"
        android:hasCode="false"
        android:icon="@mipmap/ic_launcher"
        android:label="Sconce Pro Key" />
</manifest>
