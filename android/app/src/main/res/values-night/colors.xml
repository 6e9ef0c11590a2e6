<resources>
    <color name="accent">@color/gold</color>
    <color name="background">#121218</color>
</resources>
