import { DAY, stampOf } from '@demilune/core/dates';
import { closeLog, openLog } from '@/storage';
import { draftToWorkOn, freshDraft, storeDraft } from './storedDraft';

afterEach(closeLog);

test.each([
  [1, 'lunch'],
  [40, undefined],
])('a draft from %i days ago keeps its photo, with the key %s', async (days, photoKey) => {
  await openLog(`member-${days}`);
  const eatenAt = stampOf(Date.now() - days * DAY);
  const draft = { ...freshDraft(), eatenAt, photoId: 'lunch', photoKey: 'lunch' };
  await storeDraft(draft);
  expect(draftToWorkOn()).toEqual({ ...draft, photoKey });
});
