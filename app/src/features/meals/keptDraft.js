import { isBegun, newDraft } from '@demilune/core/meals';
import { newId } from '@/services/ids';
import { reportUnexpected } from '@/shared/overlays';
import { accountValue } from '@/storage';

const kept = accountValue('mealDraft');

// The screen has its own copy, so a failure here loses nothing yet, and saving the meal will tell.
export const keepDraft = (draft) => kept.set(draft).catch(reportUnexpected);

export const freshDraft = ({ date, type } = {}) =>
  newDraft({ id: newId(), now: Date.now(), date, type });

/** The meal that she left unfinished, or else a new one with whatever she had typed. */
export function draftToWorkOn(occasion) {
  const left = kept.get();
  return isBegun(left) ? left : { ...freshDraft(occasion), text: left?.text ?? '' };
}
