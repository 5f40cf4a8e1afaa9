import { onSchedule } from 'firebase-functions/v2/scheduler';
import { callable } from '../platform/callable.js';

export function accountFunctions(ports) {
  const { secrets } = ports.signIn;
  return {
    signInMethods: callable(ports, {}, () => import('./signInMethods.js')),
    requestCode: callable(ports, { secrets }, () => import('./requestCode.js')),
    verifyCode: callable(ports, { secrets }, () => import('./verifyCode.js')),
    passkeySignIn: callable(ports, { secrets }, () => import('./passkeySignIn.js')),
    passkeys: callable(ports, { secrets }, () => import('./passkeys.js')),
    accountStatus: callable(ports, {}, () => import('./accountStatus.js')),
    deleteAccount: callable(ports, { timeoutSeconds: 540 }, () => import('./deleteAccount.js')),
    housekeeping: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: 1800 }, async () => {
      const { runHousekeeping } = await import('./housekeeping.js');
      await runHousekeeping(ports);
    }),
  };
}
