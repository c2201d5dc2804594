export { AddEntryScreen } from './screens/AddEntryScreen';
export { DayDetailsScreen } from './screens/DayDetailsScreen';
export { EditEntryScreen } from './screens/EditEntryScreen';
export { TimelineScreen } from './screens/TimelineScreen';
