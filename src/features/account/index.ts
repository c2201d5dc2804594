export { AccountScreen } from './screens/AccountScreen';
export { EnterCodeScreen } from './screens/EnterCodeScreen';
