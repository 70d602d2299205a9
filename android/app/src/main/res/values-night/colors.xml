<resources>
    <color name="accent">#6CB6FF</color>
    <color name="window_background">#0D1B2A</color>
</resources>
