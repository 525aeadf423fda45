<resources>
    <bool name="is_light_theme">true</bool>
    <color name="background">#F7F6FB</color>
    <color name="splash_background">@color/accent</color>
</resources>
