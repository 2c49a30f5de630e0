<resources>
    <color name="background">#0E1014</color>
    <color name="text">#F3F2EF</color>
    <color name="primary">#FF8547</color>
    <bool name="has_light_background">false</bool>
</resources>
