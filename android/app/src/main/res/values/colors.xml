<resources>
    <color name="background">#FAFAF9</color>
    <color name="accent">#FBBF24</color>
    <color name="accent_text">#92400E</color>
</resources>
