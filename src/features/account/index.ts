export { signOut } from './application/signOut';
export { AccountSection } from './components/AccountSection';
export { SignInScreen } from './screens/SignInScreen';
