export { TripRow } from './components/TripRow';
export { TripSheet } from './components/TripSheet';
export { useOldLoad } from './hooks/useOldLoad';
