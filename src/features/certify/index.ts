export { UnsignedDaysNotice } from './components/UnsignedDaysNotice';
export { CertifyScreen } from './screens/CertifyScreen';
export { SignDaysOffScreen } from './screens/SignDaysOffScreen';
export { UnsignedDaysScreen } from './screens/UnsignedDaysScreen';
