export { DaysScreen } from './screens/DaysScreen';
