export { useOfferToSignAgain } from './hooks/useOfferToSignAgain';
export {
  usePriorHoursNotice,
  useUnsignedDaysNotice,
} from './hooks/useUnsignedDaysNotice';
export { SignDayScreen } from './screens/SignDayScreen';
export { SignPriorHoursScreen } from './screens/SignPriorHoursScreen';
export { SignSeveralScreen } from './screens/SignSeveralScreen';
