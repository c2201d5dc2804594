export { ProNotice, useProNotice } from './components/ProNotice';
export { usePlanName } from './hooks/usePlanName';
export { GoProScreen } from './screens/GoProScreen';
export { SubscriptionScreen } from './screens/SubscriptionScreen';
