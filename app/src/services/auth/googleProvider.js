import { applicationId } from 'expo-application';
import { oauthProvider } from './oauthProvider';

/** With no client id there is no provider, and Sign-in leaves its button out. */
export const googleProvider = ({ clientId }) =>
  clientId
    ? oauthProvider({
        name: 'Google',
        clientId,
        endpoints: {
          authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
          tokenEndpoint: 'https://oauth2.googleapis.com/token',
        },
        nativeRedirect: `${applicationId}:/oauthredirect`,
      })
    : null;
