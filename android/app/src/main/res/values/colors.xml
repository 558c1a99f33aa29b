<resources>
    <color name="accent">#B45309</color>
    <color name="background">#FFFFFF</color>
    <color name="icon_background">#1D2530</color>
</resources>
