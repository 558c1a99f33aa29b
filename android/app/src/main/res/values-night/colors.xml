<resources>
    <color name="accent">#FFA940</color>
    <color name="background">#1D2530</color>
</resources>
