export { forHolders } from './components/forHolders';
export { SignInButton } from './components/SignInButton';
export { SignInScreen } from './screens/SignInScreen';
export { listenForSignInLinks } from './services/signIn';
