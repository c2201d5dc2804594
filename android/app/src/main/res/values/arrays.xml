<!-- The feature names that Google Assistant accepts for each shortcut. -->
<resources>
    <string-array name="shortcut_park_names">
        <item>log parking</item>
        <item>parking</item>
    </string-array>
    <string-array name="shortcut_fuel_names">
        <item>log fuel</item>
        <item>fuel</item>
    </string-array>
    <string-array name="shortcut_sleeper_names">
        <item>log sleeper</item>
        <item>sleeper</item>
    </string-array>
    <string-array name="shortcut_drive_names">
        <item>log driving</item>
        <item>driving</item>
    </string-array>
    <string-array name="shortcut_onduty_names">
        <item>log on duty</item>
        <item>on duty</item>
    </string-array>
    <string-array name="shortcut_pc_names">
        <item>log personal conveyance</item>
        <item>personal conveyance</item>
    </string-array>
    <string-array name="shortcut_ym_names">
        <item>log yard move</item>
        <item>yard move</item>
    </string-array>
</resources>
