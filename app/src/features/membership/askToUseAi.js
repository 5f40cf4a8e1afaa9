import { openSheet } from '../../shared/overlays';
import { useToday } from '../../storage';

export async function askToUseAi({ purpose }) {
  if (useToday.getState().profile.aiConsent) return 'granted';
  return (
    (await openSheet(require('./components/ConsentSheet').ConsentSheet, { purpose })) ?? 'declined'
  );
}
