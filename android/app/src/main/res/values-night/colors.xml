<resources>
    <color name="accent">#1db3b3</color>
    <color name="background">#0e1717</color>
</resources>
