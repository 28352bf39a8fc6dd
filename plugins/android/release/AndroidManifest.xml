<?xml version="1.0" encoding="utf-8"?>
<!-- Merged into release builds only: a development build needs the network to reach Metro. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />

  <application>
    <!-- Registers the uploader of ML Kit's usage metrics. Without it the events are dropped. -->
    <service android:name="com.google.android.datatransport.runtime.backends.TransportBackendDiscovery" tools:node="remove" />
    <!-- Asks Play services to download a scanner at install time. The app bundles its models. -->
    <meta-data android:name="com.google.mlkit.vision.DEPENDENCIES" tools:node="remove" />
  </application>
</manifest>
