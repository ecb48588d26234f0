<resources xmlns:tools="http://schemas.android.com/tools" tools:locale="zh">
    <string name="app_name">离线法条</string>
</resources>
