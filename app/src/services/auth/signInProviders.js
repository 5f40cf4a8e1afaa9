import { applicationId } from 'expo-application';
import { Platform } from 'react-native';
import { appleProvider } from './appleProvider';
import { oauthProvider } from './oauthProvider';

/** The production `signInProviders` port. The App Store wants Apple's wherever Google's is. */
export function signInProviders(googleClientIds) {
  const clientId = googleClientIds[Platform.OS];
  if (!clientId) return [];
  const google = oauthProvider({
    id: 'google.com',
    name: 'Google',
    clientId,
    endpoints: {
      authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
      tokenEndpoint: 'https://oauth2.googleapis.com/token',
    },
    nativeRedirect: `${applicationId}:/oauthredirect`,
  });
  return Platform.OS === 'ios' ? [appleProvider, google] : [google];
}
