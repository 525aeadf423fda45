<resources>
    <string name="route_builtin">Phone speaker</string>
    <string name="route_cast">Cast device</string>
    <string name="route_wired">Wired output</string>
    <string name="tile_label">Belter mic</string>
    <string name="channel_status">Live mic</string>
    <string name="channel_start_prompt">Going live from a watch</string>
    <string name="start_prompt_title">Tap to go live</string>
    <string name="start_prompt_text">Belter needs to be open to turn the mic on.</string>
</resources>
