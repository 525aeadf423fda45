<resources>
    <bool name="is_light_theme">false</bool>
    <color name="background">#13111C</color>
    <color name="splash_background">@color/background</color>
</resources>
