<resources>
    <color name="background">#0C0A09</color>
    <color name="accent_text">#FBBF24</color>
</resources>
