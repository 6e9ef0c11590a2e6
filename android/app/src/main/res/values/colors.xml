<resources>
    <color name="ink">#1A1A2E</color>
    <color name="gold">#FFD700</color>
    <color name="accent">@color/ink</color>
    <color name="background">#FAFAF7</color>
</resources>
