export { UnsignedDaysNotice } from './components/UnsignedDaysNotice';
export { SignDayScreen } from './screens/SignDayScreen';
export { SignDaysOffScreen } from './screens/SignDaysOffScreen';
export { UnsignedDaysScreen } from './screens/UnsignedDaysScreen';
