<resources>
    <string name="app_name">Belter</string>
    <string name="mic_idle">Mic is off</string>
    <string name="mic_live">Mic is live</string>
    <string name="mic_muted">Mic is muted</string>
    <string name="mic_interrupted">Mic is paused</string>
    <string name="action_start">Go live</string>
    <string name="action_stop">Stop</string>
</resources>
