import { reportUnexpected } from '@/shared/overlays';
import { accountValue } from '@/storage';

// The pages that she has answered, as `{ place, typed, answers }`. It never leaves this phone.
const kept = accountValue('onboardingDraft');

export const storedDraft = kept.get;

// The screen has its own copy, so a failure here loses nothing yet.
export const storeDraft = (progress) => kept.set(progress).catch(reportUnexpected);

export const removeDraft = () => storeDraft(null);
