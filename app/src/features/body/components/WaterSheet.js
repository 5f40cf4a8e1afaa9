import { dateOf, stampOn } from '@demilune/core/dates';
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
import { useEntryTime } from '@/shared/hooks/useEntryTime';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { showUndo } from '@/shared/overlays';
import { log, useToday } from '@/storage';
import { addWater, CUP_ML } from '../entries';

const PRESET_ML = [CUP_ML, 330, 500, 750];
const schema = z.object({ ml: typedNumber(RANGES.waterMl) });

/** Adds a drink today, or on a past `date`. */
export function WaterSheet({ date: given, close }) {
  const { t } = useTranslation('body');
  const time = useEntryTime();
  const date = given ?? dateOf(time);
  const isToday = useToday((today) => today.date === date);
  const day = { date: formatShortDate(date) };

  async function add({ ml }) {
    const drink = await addWater(ml, stampOn(date, time));
    close();
    const message = t(isToday ? 'water.added' : 'water.addedOn', { ml, ...day });
    showUndo(message, () => log.remove('water', drink));
  }

  const { form, save, problem, edited } = useSchemaForm({
    schema,
    values: { ml: '' },
    onSave: add,
  });
  return (
    <Sheet title={t(isToday ? 'water.title' : 'water.on', day)} edited={edited}>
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
