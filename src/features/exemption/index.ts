export { useLogDays } from './hooks/useLogDays';
export { useMalfunction } from './hooks/useMalfunction';
