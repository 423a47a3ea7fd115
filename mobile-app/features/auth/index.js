export { forHolders } from './components/forHolders';
export { SignInScreen } from './screens/SignInScreen';
export { listenForSignInLinks } from './services/signIn';
