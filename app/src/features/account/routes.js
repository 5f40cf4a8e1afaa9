import { CodeScreen } from './screens/CodeScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { PasskeysScreen } from './screens/PasskeysScreen';
import { RecipientScreen } from './screens/RecipientScreen';
import { RestoringScreen } from './screens/RestoringScreen';
import { SignInScreen } from './screens/SignInScreen';

export const signInRoutes = {
  SignIn: () => SignInScreen,
  SignInRecipient: () => RecipientScreen,
  SignInCode: () => CodeScreen,
};

export const restoringRoutes = {
  Restoring: () => RestoringScreen,
};

export const accountRoutes = {
  Passkeys: () => PasskeysScreen,
  DeleteAccount: () => DeleteAccountScreen,
};
