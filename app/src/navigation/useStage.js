import { useSession } from '@/features/account';
import { useSyncStatus, useToday } from '@/storage';

/** How far in she is: signedOut, restoring, onboarding or member. */
export function useStage() {
  const signedIn = useSession(({ status }) => status === 'open');
  const onboarded = useToday(Boolean);
  const restored = useSyncStatus(({ firstPageLoaded }) => firstPageLoaded);
  if (!signedIn) return 'signedOut';
  if (onboarded) return 'member';
  // On a new phone her profile may still be on its way, and onboarding would replace it.
  return restored ? 'onboarding' : 'restoring';
}
