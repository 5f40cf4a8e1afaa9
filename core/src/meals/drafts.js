/**
 * A draft is a meal on its way to the log. Beside a meal's fields it holds `text` (what is in the
 * search field), `unread` (phrases not understood), `whole` (the items before she took her `share`) and
 * `photoUnread`. Until she picks a `type`, it follows the time. `isForNow` is explained at `caughtUp`.
 */
import { clockOfStamp, dateOfStamp, entryTime, instantOf, stampOf } from '../dates/index.js';
import { Problem } from '../problems/index.js';
import { MAX_MEAL_ITEMS } from '../records/index.js';
import { loggableGrams, scaleItem } from './items.js';
import { likelyEatenAt, mealTypeAt } from './times.js';

const BLANK = { source: 'text', items: [], note: '', text: '', unread: [] };

export const newDraft = ({ id, now, date, type }) => ({
  ...BLANK,
  id,
  type,
  eatenAt: likelyEatenAt({ now, date, type }),
  isForNow: !date && !type,
});

export const draftOf = (meal) => ({ ...BLANK, ...meal });

/** Whether there is a meal in it yet, rather than only some typing. */
export const hasContent = (draft) => Boolean(draft?.items.length || draft?.photoId);

/**
 * A meal opened for now, and then left with nothing in it, is for whenever she comes back to it.
 * Once it has had a food or a photo, its time stays.
 */
export function caughtUp(draft, now) {
  if (!draft.isForNow) return draft;
  if (hasContent(draft)) return { ...draft, isForNow: false };
  return { ...draft, eatenAt: stampOf(entryTime(instantOf(draft.eatenAt), now)) };
}

export const typeOf = (draft) => draft.type ?? mealTypeAt(clockOfStamp(draft.eatenAt));

/** Whether a draft is for this `date` and `type`, where those are given. */
export const isDraftFor = (draft, { date, type }) =>
  (!date || date === dateOfStamp(draft.eatenAt)) && (!type || type === typeOf(draft));

/** The fields of a meal that she can edit. */
export const editedFields = (draft) => ({
  eatenAt: draft.eatenAt,
  type: typeOf(draft),
  source: draft.source,
  // A draft stored in format 1 marks the items that came from its photo.
  items: draft.items.map(({ seen: _, ...item }) => item),
  note: draft.note.trim() || undefined,
});

export function mealOf(draft) {
  const { id, photoId, photoKey } = draft;
  return { id, photoId, photoKey, ...editedFields(draft) };
}

function withItems(draft, items) {
  if (items.length > MAX_MEAL_ITEMS) throw new Problem('tooManyItems', { max: MAX_MEAL_ITEMS });
  return { ...draft, items, whole: undefined, share: undefined };
}

/** Puts `items` in the place of the one `at`; with none, that removes it. */
export const withReplaced = (draft, at, items) =>
  withItems(draft, [...draft.items.slice(0, at), ...items, ...draft.items.slice(at + 1)]);

/** Puts a removed item back where it was. */
export const withRestored = (draft, at, item) =>
  withReplaced(draft, at, [item, ...draft.items.slice(at, at + 1)]);

/**
 * Takes in what she picked or typed: at the end, or in the place of the item `at`.
 * It settles the unread `phrase` that she was looking up, if any.
 */
export const withPicked = (
  draft,
  { items, unread = [], mealType },
  { at = draft.items.length, phrase },
) => ({
  ...withReplaced(draft, at, items),
  type: draft.type ?? mealType,
  text: '',
  unread: [...new Set([...draft.unread.filter((other) => other !== phrase), ...unread])],
});

/** Adds an item, or more of it if the meal has that food already. */
export function withSpoonful(draft, spoonful) {
  const at = draft.items.findIndex(({ foodId }) => foodId === spoonful.foodId);
  if (at < 0) return withItems(draft, [...draft.items, spoonful]);
  const item = draft.items[at];
  return withReplaced(draft, at, [scaleItem(item, loggableGrams(item.grams + spoonful.grams))]);
}

// A draft stored by the first release has no `share`, and could only be halved.
export const shareOf = ({ whole, share = 0.5 }) => (whole ? share : 1);

/** Her share of every item, always worked out from the whole. */
export function withShare(draft, share) {
  const whole = draft.whole ?? draft.items;
  if (share === 1) return withItems(draft, whole);
  const items = whole.map((item) => scaleItem(item, loggableGrams(item.grams * share)));
  return { ...draft, items, whole, share };
}

/** Attaches a photo in place of any other, and leaves the foods as they are. */
export const withPhoto = (draft, { photoId, photoKey }) => ({
  ...draft,
  photoId,
  photoKey,
  photoUnread: true,
});

/** Takes in the foods seen in its photo: after her own, or in their place. */
export const withPhotoItems = (draft, seen, { replace = false } = {}) => ({
  ...withItems(draft, replace ? seen : [...draft.items, ...seen]),
  source: 'photo',
  photoUnread: false,
  text: '',
  unread: replace ? [] : draft.unread,
});

/** With no foods yet, her note becomes the start of typing the meal. */
export const withNoteAsText = (draft) =>
  draft.items.length > 0 ? draft : { ...draft, source: 'text', text: draft.text || draft.note };
