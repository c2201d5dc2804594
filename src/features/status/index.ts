export { StatusSheet } from './components/StatusSheet';
export { useFutureEntries } from './hooks/useFutureEntries';
export { useLeftRunning } from './hooks/useLeftRunning';
