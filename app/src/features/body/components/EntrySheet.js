import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { ProblemNotice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { Stack } from '@/shared/components/Stack';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { removeWithUndo, showToast } from '@/shared/overlays';
import { log } from '@/storage';

/**
 * Adds a record to `collection`, or edits or deletes `record`. `kind` names its part of the copy,
 * `fieldsOf` turns the parsed form into what is stored, and `children(form, save)` draws the form.
 */
export function EntrySheet({
  kind,
  collection,
  record,
  schema,
  values,
  fieldsOf,
  saveLabel,
  close,
  children,
}) {
  const { t } = useTranslation('body');

  async function onSave(parsed) {
    const fields = fieldsOf(parsed);
    await (record ? log.update(collection, record, fields) : log.add(collection, fields));
    close(true);
    showToast(t(`${kind}.saved`));
  }

  async function remove() {
    await removeWithUndo(collection, record, t(`${kind}.removed`));
    close();
  }

  const { form, save, problem, edited } = useSchemaForm({ schema, values, onSave });
  return (
    <Sheet title={t(`${kind}.title`)} edited={edited}>
      {children(form, save)}
      <ProblemNotice problem={problem} />
      <Stack gap="xs">
        <Button label={(!edited && saveLabel) || t('actions.save')} onPress={save} />
        {record && <Button small kind="quiet" label={t('actions.delete')} onPress={remove} />}
      </Stack>
    </Sheet>
  );
}
