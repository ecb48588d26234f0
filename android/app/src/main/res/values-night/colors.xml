<resources>
    <color name="paper">#15130F</color>
    <color name="accent">#F0917F</color>
</resources>
