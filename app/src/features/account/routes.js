export const signInRoutes = {
  SignIn: () => require('./screens/SignInScreen').SignInScreen,
  SignInRecipient: () => require('./screens/RecipientScreen').RecipientScreen,
  SignInCode: () => require('./screens/CodeScreen').CodeScreen,
};

export const restoringRoutes = {
  Restoring: () => require('./screens/RestoringScreen').RestoringScreen,
};

export const accountRoutes = {
  Passkeys: () => require('./screens/PasskeysScreen').PasskeysScreen,
  DeleteAccount: () => require('./screens/DeleteAccountScreen').DeleteAccountScreen,
};
