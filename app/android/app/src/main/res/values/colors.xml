<resources>
    <color name="accent">#5C7825</color>
    <color name="icon_background">#1A2151</color>
    <color name="launch_background">#161B3D</color>
</resources>
