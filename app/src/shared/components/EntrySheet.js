import { dateOf } from '@demilune/core/dates';
import { dateField } from '@demilune/core/records';
import { useTranslation } from 'react-i18next';
import { log } from '@/storage';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { removeWithUndo, saveEdit, showToast } from '../overlays';
import { Button } from './Button';
import { ProblemNotice } from './Notice';
import { Sheet } from './Sheet';
import { Stack } from './Stack';

/** No date to come, except the one that `record` has: after a flight west, that may be tomorrow. */
export const entryDate = (record) =>
  dateField.refine((date) => date === record?.date || date <= dateOf(Date.now()), 'futureDate');

/**
 * Adds a record to `collection`, or edits or deletes `record`. `copy` is the key over its `title`,
 * `saved` and `removed`, and `children(form, save)` draws the form. `fieldsOf` turns the parsed form
 * into what is stored. It may ask her first, and resolve with null to go back to the form.
 */
export function EntrySheet({
  copy,
  collection,
  record,
  schema,
  values,
  fieldsOf,
  saveLabel,
  close,
  children,
}) {
  const { t } = useTranslation();

  async function onSave(parsed) {
    const fields = await fieldsOf(parsed);
    if (!fields) return;
    await (record ? saveEdit(collection, record, fields) : log.add(collection, fields));
    close(true);
    showToast(t(`${copy}.saved`));
  }

  async function remove() {
    await removeWithUndo(collection, record, t(`${copy}.removed`));
    close();
  }

  // A new entry that is left open overnight, with nothing filled in, is for the new day.
  const { form, save, problem, edited } = useSchemaForm({
    schema,
    values,
    followsValues: !record,
    onSave,
  });
  return (
    <Sheet title={t(`${copy}.title`)} edited={edited}>
      {children(form, save)}
      <ProblemNotice problem={problem} />
      <Stack gap="xs">
        <Button label={(!edited && saveLabel) || t('actions.save')} onPress={save} />
        {record && <Button small kind="quiet" label={t('actions.delete')} onPress={remove} />}
      </Stack>
    </Sheet>
  );
}
