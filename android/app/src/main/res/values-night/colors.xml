<resources>
    <color name="background">#0E1428</color>
    <color name="primary">#22C3FF</color>
</resources>
