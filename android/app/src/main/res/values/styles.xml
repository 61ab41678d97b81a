<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <!-- Also the launch screen, on which Android 12 and later draw the icon. -->
        <item name="android:windowBackground">@color/page</item>
        <item name="android:statusBarColor">@color/page</item>
        <item name="android:navigationBarColor">@color/page</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <!-- The text cursor and the selection handles. -->
        <item name="colorAccent">@color/gold</item>
        <!-- Fields draw their own outline. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>
</resources>
