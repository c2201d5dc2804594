export { useReminderNotice } from './hooks/useReminderNotice';
export { RemindersScreen } from './screens/RemindersScreen';
