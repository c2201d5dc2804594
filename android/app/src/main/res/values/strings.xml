<resources>
    <string name="app_name" translatable="false">Fourline</string>

    <string name="shortcut_park">Parking</string>
    <string name="shortcut_park_long">Log parking</string>
    <string name="shortcut_fuel">Fuel</string>
    <string name="shortcut_fuel_long">Log fuel</string>
    <string name="shortcut_sleeper">Sleeper</string>
    <string name="shortcut_sleeper_long">Log sleeper</string>
    <string name="shortcut_drive">Driving</string>
    <string name="shortcut_drive_long">Log driving</string>
    <string name="shortcut_onduty">On duty</string>
    <string name="shortcut_onduty_long">Log on duty</string>
    <string name="shortcut_pc">Personal conveyance</string>
    <string name="shortcut_pc_long">Log personal conveyance</string>
    <string name="shortcut_ym">Yard move</string>
    <string name="shortcut_ym_long">Log yard move</string>
</resources>
