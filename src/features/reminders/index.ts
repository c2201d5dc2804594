export { useReminderNotice } from './hooks/useReminderNotice';
export { ReminderSync } from './components/ReminderSync';
export { RemindersScreen } from './screens/RemindersScreen';
