<resources>
    <color name="accent">#6CB6FF</color>
    <color name="page">#040B11</color>
</resources>
