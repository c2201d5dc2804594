export { BackupNotice, DamageNotice } from './components/BackupNotices';
export { useLastBackup } from './hooks/useLastBackup';
export { BackupScreen } from './screens/BackupScreen';
export { DamagedRecordsScreen } from './screens/DamagedRecordsScreen';
export { RestoreScreen } from './screens/RestoreScreen';
