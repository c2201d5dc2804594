export { useUnsignedDaysNotice } from './hooks/useUnsignedDaysNotice';
export { SignDayScreen } from './screens/SignDayScreen';
export { SignDaysOffScreen } from './screens/SignDaysOffScreen';
export { UnsignedDaysScreen } from './screens/UnsignedDaysScreen';
