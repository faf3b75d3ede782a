<?xml version="1.0" encoding="utf-8"?>
<!-- The 64-unit square of assets/logo.svg, scaled to the visible 72 dp of the layer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.125"
        android:scaleY="1.125"
        android:translateX="18"
        android:translateY="18">
        <path
            android:pathData="M32,12 v13 M17.5,17 l6.5,10 M46.5,17 L40,27"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path
            android:fillColor="#2ed373"
            android:pathData="M15,34 h34 a17,17 0 0,1 -34,0 z" />
    </group>
</vector>
