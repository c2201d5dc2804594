export { CrashBoundary } from './components/CrashBoundary';
export { CannotOpenScreen } from './screens/CannotOpenScreen';
export { OpeningScreen } from './screens/OpeningScreen';
export { WrongClockScreen } from './screens/WrongClockScreen';
