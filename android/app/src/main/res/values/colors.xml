<resources>
    <color name="paper">#F7F4EE</color>
    <color name="accent">#A3281E</color>
</resources>
