import { DAY, instantOf } from '@demilune/core/dates';
import { caughtUp, hasContent, isDraftFor, newDraft } from '@demilune/core/meals';
import { newId } from '@/services/ids';
import { reportUnexpected } from '@/shared/overlays';
import { accountValue } from '@/storage';

// Her latest unfinished meal, with any that she left before it as its `earlier`.
const kept = accountValue('mealDraft');

// The server drops an upload that no record shows after 30 days, so an old draft's is sent again.
const withoutStaleKey = (draft) =>
  instantOf(draft.eatenAt) < Date.now() - 7 * DAY ? { ...draft, photoKey: undefined } : draft;

function draftsOtherThan({ id }) {
  const { earlier = [], ...latest } = kept.get() ?? { items: [] };
  return [latest, ...earlier]
    .filter((draft) => draft.id !== id && hasContent(draft))
    .map(withoutStaleKey);
}

// The screen has its own copy, so a failure here loses nothing yet, and saving the meal will tell.
const store = ([latest, ...earlier]) =>
  kept.set(latest ? { ...latest, earlier } : null).catch(reportUnexpected);

export function storeDraft(draft) {
  const others = draftsOtherThan(draft);
  return store(hasContent(draft) || others.length === 0 ? [draft, ...others] : others);
}

export const removeDraft = (draft) => store(draftsOtherThan(draft));

/** The latest meal, other than this draft, that she left unfinished. */
export const unfinishedBesides = (draft) => draftsOtherThan(draft)[0];

export const freshDraft = ({ date, type } = {}) =>
  newDraft({ id: newId(), now: Date.now(), date, type });

export const asOfNow = (draft) => caughtUp(draft, Date.now());

/**
 * The meal that she left unfinished, provided that it is for any `date` and `type` given.
 * Or else a new one, with whatever she had typed.
 */
export const draftToWorkOn = (occasion = {}) =>
  draftsOtherThan({}).find((draft) => isDraftFor(draft, occasion)) ?? {
    ...freshDraft(occasion),
    text: hasContent(kept.get()) ? '' : (kept.get()?.text ?? ''),
  };

export const unfinishedWithId = (id) => draftsOtherThan({}).find((draft) => draft.id === id);
