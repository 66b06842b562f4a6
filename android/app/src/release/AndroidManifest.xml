<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Declared by notifee. The main manifest removes the permissions that debug builds do not need either. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
