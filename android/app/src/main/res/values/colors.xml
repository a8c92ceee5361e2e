<resources>
    <color name="accent">#0f7b7b</color>
    <color name="background">#f4f8f8</color>
    <color name="icon_background">#0b2f31</color>
</resources>
