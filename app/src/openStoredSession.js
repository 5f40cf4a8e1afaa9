import { resumeSession, useSession } from './features/account';
import { loadDeviceValues } from './storage';

/** A phone whose storage cannot be read is not a signed-out one, so that shows as a failure. */
export const openStoredSession = () =>
  loadDeviceValues().then(resumeSession, (problem) =>
    useSession.setState({ status: 'failed', problem }),
  );
