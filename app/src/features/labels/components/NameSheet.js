import { TEXT_LIMITS } from '@demilune/core/input';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/shared/components/Button';
import { FormField } from '@/shared/components/FormField';
import { ProblemNotice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { saveEdit } from '@/shared/overlays';

const schema = z.object({ name: z.string().trim().max(TEXT_LIMITS.name, 'tooLong') });

export function NameSheet({ scan, close }) {
  const { t } = useTranslation('labels');
  const { form, save, problem, edited } = useSchemaForm({
    schema,
    values: { name: scan.name ?? '' },
    async onSave({ name }) {
      await saveEdit('scans', scan, { name: name || undefined });
      close();
    },
  });
  return (
    <Sheet title={t('naming.title')} edited={edited}>
      <FormField
        form={form}
        name="name"
        label={t('naming.label')}
        placeholder={t('naming.example')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <ProblemNotice problem={problem} />
      <Button label={t('actions.save')} onPress={save} />
    </Sheet>
  );
}
