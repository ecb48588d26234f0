<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/paper" />
    <item
        android:drawable="@drawable/launch_icon"
        android:gravity="center"
        android:width="96dp"
        android:height="96dp" />
</layer-list>
