export { ResumeSignIn } from './components/ResumeSignIn';
export { AccountScreen } from './screens/AccountScreen';
