<resources>
    <color name="brand">#006EC2</color>
    <color name="accent">#006EC2</color>
    <color name="window_background">#FFFFFF</color>
</resources>
