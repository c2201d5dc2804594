export { useBackupNotice, useDamageNotice } from './hooks/useBackupNotices';
export { useLastBackup } from './hooks/useLastBackup';
export { BackupScreen } from './screens/BackupScreen';
export { DamagedRecordsScreen } from './screens/DamagedRecordsScreen';
export { RestoreScreen } from './screens/RestoreScreen';
export { SwitchBack } from './components/SwitchBack';
