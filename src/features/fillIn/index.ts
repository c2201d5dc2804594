export { FillInScreen } from './screens/FillInScreen';
