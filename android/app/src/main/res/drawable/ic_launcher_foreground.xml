<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/icon/icon.svg. A themed icon uses only their alpha. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillAlpha="0.6"
        android:fillColor="#EDFFFF"
        android:pathData="M36.5 46V27l3.875 -2.5l3.875 2.5l3.875 -2.5l3.875 2.5l3.875 -2.5l3.875 2.5l3.875 -2.5l3.875 2.5V46z M42.2 31a1.2 1.2 0 0 0 0 2.4h19.6a1.2 1.2 0 0 0 0 -2.4z M42.2 36.2a1.2 1.2 0 0 0 0 2.4h11.6a1.2 1.2 0 0 0 0 -2.4z" />
    <path
        android:pathData="M70 49.5h3a3.5 3.5 0 0 1 3.5 3.5v5.5a3.5 3.5 0 0 1 -3.5 3.5H55.5a3.5 3.5 0 0 0 -3.5 3.5V70"
        android:strokeColor="#FFFFFF"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M37.5 42.5h29a4.5 4.5 0 0 1 4.5 4.5v5a4.5 4.5 0 0 1 -4.5 4.5h-29a4.5 4.5 0 0 1 -4.5 -4.5v-5a4.5 4.5 0 0 1 4.5 -4.5z" />
    <path
        android:fillColor="#FB923C"
        android:pathData="M50 68h4a2.25 2.25 0 0 1 2.25 2.25V79.5a4.25 4.25 0 0 1 -8.5 0V70.25a2.25 2.25 0 0 1 2.25 -2.25z" />
</vector>
