import { RANGES, typedNumber } from '@demilune/core/input';
import { startWeightFields } from '@demilune/core/profile';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/shared/components/Button';
import { FormField } from '@/shared/components/FormField';
import { ProblemNotice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { showToast } from '@/shared/overlays';
import { saveSettings, useToday } from '@/storage';
import { confirmWeighIn } from '../confirmLowWeight';
import { WeighInField } from './WeighInField';

const schema = z.object({ kg: typedNumber(RANGES.weightKg) });

/** Corrects the weight that she gave at onboarding. */
export function StartWeightSheet({ record, close }) {
  const { t } = useTranslation('body');

  async function onSave({ kg }) {
    if (!(await confirmWeighIn(kg))) return;
    const profile = startWeightFields(useToday.getState().profile, kg);
    if (kg !== record.kg) await saveSettings({ profile });
    close();
    showToast(t('weight.saved'));
  }

  const values = { kg: String(record.kg) };
  const { form, save, problem, edited } = useSchemaForm({ schema, values, onSave });
  return (
    <Sheet title={t('weight.start')} edited={edited}>
      <FormField
        form={form}
        name="kg"
        as={WeighInField}
        hint={t('weight.startHint')}
        onSubmitEditing={save}
      />
      <ProblemNotice problem={problem} />
      <Button label={t('actions.save')} onPress={save} />
    </Sheet>
  );
}
