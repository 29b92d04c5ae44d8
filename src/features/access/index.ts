export { AccountScreen } from './screens/AccountScreen';
export { AlreadySignedInScreen } from './screens/AlreadySignedInScreen';
export { SetupScreen } from './screens/SetupScreen';
export { InvitationScreen } from './screens/InvitationScreen';
export { SignInScreen } from './screens/SignInScreen';
export { StartFailedScreen } from './screens/StartFailedScreen';
export { useAccess } from './hooks/useAccess';
export { ACCESS } from './register';
