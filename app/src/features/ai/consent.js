import { agreesToAi } from '@demilune/core/membership';
import { membershipStatus, refreshMembership } from '@/features/membership';
import { openSheet } from '@/shared/overlays';
import { useToday } from '@/storage';
import { ConsentSheet } from './components/ConsentSheet';

const aiProvider = () => membershipStatus.get()?.aiProvider;

/** Who runs the server's model: null if no model is set, and undefined until the server has said. */
export const useAiProvider = () => membershipStatus.use()?.aiProvider;

export const hasConsent = () => agreesToAi(useToday.getState().profile, aiProvider());

export function useHasAiConsent() {
  const provider = useAiProvider();
  return useToday((today) => agreesToAi(today.profile, provider));
}

/** Resolves 'granted', 'manual' or 'declined'. She is never asked before the provider can be named. */
export async function askForAiConsent(purpose) {
  if (aiProvider() === undefined) await refreshMembership();
  return (await openSheet(ConsentSheet, { purpose, provider: aiProvider() })) ?? 'declined';
}
