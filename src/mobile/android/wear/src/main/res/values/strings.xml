<resources>
    <string name="phone_unreachable">Looking for your phone</string>
    <string name="foreground_required">Open Belter on your phone</string>
    <string name="voice_level">Voice level</string>
</resources>
