<resources>
    <string name="shortcut_park">Estacionado</string>
    <string name="shortcut_park_long">Registra estacionado</string>
    <string name="shortcut_fuel">Combustible</string>
    <string name="shortcut_fuel_long">Registra combustible</string>
    <string name="shortcut_sleeper">Litera</string>
    <string name="shortcut_sleeper_long">Registra litera</string>
    <string name="shortcut_drive">Manejando</string>
    <string name="shortcut_drive_long">Registra manejando</string>
    <string name="shortcut_onduty">En servicio</string>
    <string name="shortcut_onduty_long">Registra en servicio</string>
    <string name="shortcut_pc">Uso personal</string>
    <string name="shortcut_pc_long">Registra uso personal</string>
    <string name="shortcut_ym">Movimiento en patio</string>
    <string name="shortcut_ym_long">Registra movimiento en patio</string>
</resources>
