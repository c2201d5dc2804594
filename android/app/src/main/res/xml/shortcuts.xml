<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Assistant fills in the id of the shortcut whose name it heard. -->
    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="com.fourline.logbook.VoiceLinkActivity"
            android:targetPackage="com.fourline.logbook">
            <url-template android:value="app://log{?action}" />
            <parameter android:name="feature" android:key="action" />
        </intent>
    </capability>

    <shortcut
        android:icon="@drawable/ic_shortcut_park"
        android:shortcutId="park"
        android:shortcutLongLabel="@string/shortcut_park_long"
        android:shortcutShortLabel="@string/shortcut_park">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="app://log?action=park"
            android:targetClass="com.fourline.logbook.VoiceLinkActivity"
            android:targetPackage="com.fourline.logbook" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/shortcut_park_names" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:icon="@drawable/ic_shortcut_fuel"
        android:shortcutId="fuel"
        android:shortcutLongLabel="@string/shortcut_fuel_long"
        android:shortcutShortLabel="@string/shortcut_fuel">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="app://log?action=fuel"
            android:targetClass="com.fourline.logbook.VoiceLinkActivity"
            android:targetPackage="com.fourline.logbook" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/shortcut_fuel_names" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:icon="@drawable/ic_shortcut_sleeper"
        android:shortcutId="sleeper"
        android:shortcutLongLabel="@string/shortcut_sleeper_long"
        android:shortcutShortLabel="@string/shortcut_sleeper">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="app://log?action=sleeper"
            android:targetClass="com.fourline.logbook.VoiceLinkActivity"
            android:targetPackage="com.fourline.logbook" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/shortcut_sleeper_names" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:icon="@drawable/ic_shortcut_drive"
        android:shortcutId="drive"
        android:shortcutLongLabel="@string/shortcut_drive_long"
        android:shortcutShortLabel="@string/shortcut_drive">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="app://log?action=drive"
            android:targetClass="com.fourline.logbook.VoiceLinkActivity"
            android:targetPackage="com.fourline.logbook" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/shortcut_drive_names" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:icon="@drawable/ic_shortcut_onduty"
        android:shortcutId="onduty"
        android:shortcutLongLabel="@string/shortcut_onduty_long"
        android:shortcutShortLabel="@string/shortcut_onduty">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="app://log?action=onduty"
            android:targetClass="com.fourline.logbook.VoiceLinkActivity"
            android:targetPackage="com.fourline.logbook" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/shortcut_onduty_names" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:icon="@drawable/ic_shortcut_pc"
        android:shortcutId="pc"
        android:shortcutLongLabel="@string/shortcut_pc_long"
        android:shortcutShortLabel="@string/shortcut_pc">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="app://log?action=pc"
            android:targetClass="com.fourline.logbook.VoiceLinkActivity"
            android:targetPackage="com.fourline.logbook" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/shortcut_pc_names" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:icon="@drawable/ic_shortcut_ym"
        android:shortcutId="ym"
        android:shortcutLongLabel="@string/shortcut_ym_long"
        android:shortcutShortLabel="@string/shortcut_ym">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="app://log?action=ym"
            android:targetClass="com.fourline.logbook.VoiceLinkActivity"
            android:targetPackage="com.fourline.logbook" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/shortcut_ym_names" />
        </capability-binding>
    </shortcut>
</shortcuts>
