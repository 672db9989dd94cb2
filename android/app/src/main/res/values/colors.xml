<resources>
    <color name="background">#F2F6FB</color>
    <color name="primary">#00669C</color>
    <color name="icon_background">#22C3FF</color>
</resources>
