<resources>
    <color name="background">#F4F2EE</color>
    <color name="text">#16181D</color>
    <color name="primary">#C9430D</color>
    <color name="icon_background">#16181D</color>
    <bool name="has_light_background">true</bool>
</resources>
