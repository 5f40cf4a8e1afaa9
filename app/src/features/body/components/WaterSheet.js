import { RANGES, typedNumber } from '@demilune/core/input';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { FormField } from '@/shared/components/FormField';
import { ProblemNotice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { Row } from '@/shared/components/Stack';
import { formatShortDate } from '@/shared/copy';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { showUndo } from '@/shared/overlays';
import { log } from '@/storage';
import { addWater, CUP_ML } from '../entries';

const PRESET_ML = [CUP_ML, 330, 500, 750];
const schema = z.object({ ml: typedNumber(RANGES.waterMl) });

/** Adds a drink today, or on a past `date`. */
export function WaterSheet({ date, close }) {
  const { t } = useTranslation('body');

  async function add({ ml }) {
    const drink = await addWater(ml, date);
    close();
    showUndo(t('water.added', { ml }), () => log.remove('water', drink));
  }

  const { form, save, problem, edited } = useSchemaForm({
    schema,
    values: { ml: '' },
    onSave: add,
  });
  return (
    <Sheet
      title={date ? t('water.on', { date: formatShortDate(date) }) : t('water.title')}
      edited={edited}
    >
      <Row wrap>
        {PRESET_ML.map((ml) => (
          <Chip
            key={ml}
            label={t('water.amount', { ml })}
            onPress={() => add({ ml })}
            style={{ flexGrow: 1, paddingHorizontal: 8 }}
          />
        ))}
      </Row>
      <FormField
        form={form}
        name="ml"
        numeric
        label={t('water.other')}
        unit="ml"
        onSubmitEditing={save}
      />
      <ProblemNotice problem={problem} />
      <Button label={t('actions.add')} onPress={save} />
    </Sheet>
  );
}
