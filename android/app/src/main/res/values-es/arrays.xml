<!-- The feature names that Google Assistant accepts for each shortcut. -->
<resources>
    <string-array name="shortcut_park_names">
        <item>registra estacionado</item>
        <item>estacionado</item>
    </string-array>
    <string-array name="shortcut_fuel_names">
        <item>registra combustible</item>
        <item>combustible</item>
    </string-array>
    <string-array name="shortcut_sleeper_names">
        <item>registra litera</item>
        <item>litera</item>
    </string-array>
    <string-array name="shortcut_drive_names">
        <item>registra manejando</item>
        <item>manejando</item>
    </string-array>
    <string-array name="shortcut_onduty_names">
        <item>registra en servicio</item>
        <item>en servicio</item>
    </string-array>
    <string-array name="shortcut_pc_names">
        <item>registra uso personal</item>
        <item>uso personal</item>
    </string-array>
    <string-array name="shortcut_ym_names">
        <item>registra movimiento en patio</item>
        <item>movimiento en patio</item>
    </string-array>
</resources>
