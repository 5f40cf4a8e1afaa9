import { oauthProvider } from '@/services/auth/oauthProvider';
import { STAND_INS_URL } from '../addresses.js';

export const loopbackProvider = oauthProvider({
  id: 'google.com',
  name: 'Test ID',
  clientId: 'demilune-dev',
  endpoints: {
    authorizationEndpoint: `${STAND_INS_URL}/sign-in/provider/authorize`,
    tokenEndpoint: `${STAND_INS_URL}/sign-in/provider/token`,
  },
  nativeRedirect: 'demilune://oauthredirect',
});
