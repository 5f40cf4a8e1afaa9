import { currentSettings } from '@demilune/core/profile';
import { changedFields, COLLECTIONS, contentOf, partsOf } from '@demilune/core/records';
import { asShown } from '../../log/selectMerged.js';
import { byItem, RECORDS } from './records.js';

const FOODS = ['nuts', 'pork', 'soy'];

/** Her settings as one record, with a field for each thing that she can change by itself. */
export function settingsAsRecord(changes) {
  const { waterGoalMl, avgCycleDays, exclusions } = currentSettings(changes).profile;
  const ticks = FOODS.map((food) => [food, exclusions.includes(food)]);
  return { id: 'settings', waterGoalMl, avgCycleDays, ...Object.fromEntries(ticks) };
}

/** What she does on a phone, each noted in the `ledger` as she would tell it. */
export function memberActions({ ledger, begin, newId, tally }) {
  function onScreen(phone, { collection, pick }) {
    const stored = (phone.stored[collection] ?? []).filter(({ deleted }) => !deleted);
    const shown = asShown(collection, stored);
    return shown.length > 0 && { collection, record: shown[pick % shown.length] };
  }

  const takePhoto = async ({ app }) => ({ photoId: await app.photos.keep('photo.jpg') });

  function addNew(id, fields, adding) {
    const edit = ledger.editing(id, byItem(fields));
    begin(
      adding,
      () => ledger.confirm(edit),
      () => ledger.refused(id),
    );
  }

  return {
    async add(phone, { collection, date, amount }) {
      const photo = collection === 'meals' && amount % 2 === 0 && (await takePhoto(phone));
      const [id, fields] = [newId(), { ...RECORDS[collection].added(date, amount), ...photo }];
      tally('records added');
      addNew(id, fields, phone.app.log.add(collection, { id, ...fields }));
    },

    // Whatever syncs from now until she saves, the editor goes on showing this copy.
    openEditor: (phone, step) => Object.assign(phone, { editor: onScreen(phone, step) }),

    async edit(phone, { date, amount, ...step }) {
      const { collection, record } = phone.editor || onScreen(phone, step);
      phone.editor = null;
      if (!record) return;
      const choices = RECORDS[collection].edits(date, amount, record);
      const isRetake = collection === 'meals' && amount % 7 === 0;
      const changed = isRetake ? await takePhoto(phone) : choices[amount % choices.length];
      if (Object.keys(changedFields(byItem(record), byItem(changed))).length === 0) return;

      tally(partsOf(record).length > 1 ? 'edits of a merged fast or period' : 'other edits');
      // As a form does, it saves every field. Each part of a merged record is to end up like that.
      const shown = Object.keys(COLLECTIONS[collection].fields).map((name) => [name, record[name]]);
      const form = { ...Object.fromEntries(shown), ...changed };
      const changedIn = (copy) => changedFields(byItem(copy), byItem(form));
      const edits = partsOf(record).map((part) =>
        ledger.editing(part.id, { ...changedIn(part), ...changedIn(record) }, byItem(part)),
      );
      begin(phone.app.log.update(collection, record, form), (saved) => {
        const ids = partsOf(saved).map(({ id }) => id);
        edits.filter(({ id }) => ids.includes(id)).forEach(ledger.confirm);
      });
    },

    remove(phone, step) {
      const { collection, record } = onScreen(phone, step);
      if (!record) return;
      tally('deletions');
      const deletions = partsOf(record).map(({ id }) => ledger.deleting(id));
      begin(phone.app.log.remove(collection, record), () => {
        deletions.forEach(ledger.confirm);
        phone.removed = { collection, record };
      });
    },

    undo(phone) {
      if (!phone.removed) return;
      const { collection, record } = phone.removed;
      phone.removed = null;
      const { id: _, date: _date, photoKey: _key, ...fields } = contentOf(record);
      const id = newId();
      tally('deletions undone');
      addNew(id, fields, phone.app.log.restore(collection, record, { id }));
    },

    changeSettings(phone, { amount, pick }) {
      const changes = phone.stored.changes ?? [];
      const [opened, shown] = [currentSettings(changes), settingsAsRecord(changes)];
      const food = FOODS[pick % FOODS.length];
      const choices = [
        { waterGoalMl: 2001 + amount },
        { avgCycleDays: 29 + (amount % 60) },
        { [food]: !shown[food] },
      ];
      const changed = changedFields(shown, choices[amount % choices.length]);
      const { waterGoalMl, avgCycleDays, ...ticks } = { ...shown, ...changed };
      const profile = {
        waterGoalMl,
        avgCycleDays,
        exclusions: FOODS.filter((each) => ticks[each]),
      };
      tally('changes of settings');
      const edit = ledger.editing('settings', changed, shown);
      begin(phone.app.log.saveSettings({ profile }, opened), () => ledger.confirm(edit));
    },
  };
}
