<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/paper</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <!-- The text cursor and selection handles. -->
        <item name="colorAccent">@color/accent</item>
    </style>

    <!-- Android 12 draws the launcher icon on this colour; older versions show the window's background. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/paper</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
