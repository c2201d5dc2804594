export { RecapScreen } from './screens/RecapScreen';
export { TodayScreen } from './screens/TodayScreen';
