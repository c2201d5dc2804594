export { useSplitNotice } from './hooks/useSplitNotice';
export { useViolationNotice } from './hooks/useViolationNotice';
export { ExceptionsScreen } from './screens/ExceptionsScreen';
