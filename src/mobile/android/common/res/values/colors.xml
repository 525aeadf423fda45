<resources>
    <color name="accent">#5A3FE0</color>
    <color name="live">#D6204B</color>
    <color name="meter">#17A05E</color>
</resources>
