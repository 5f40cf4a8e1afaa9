import { FLOWS, SYMPTOMS } from '@demilune/core/records';
import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { Field } from '@/shared/components/Field';
import { FormField } from '@/shared/components/FormField';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { ProblemNotice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { Row } from '@/shared/components/Stack';
import { formatLongDate } from '@/shared/copy';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { showToast } from '@/shared/overlays';
import { useRecords } from '@/storage';
import { periodOn, saveCycleNote } from '../entries';
import { openPeriodSheet } from '../sheets';

const schema = z.object({ flow: z.enum(FLOWS).nullable(), symptoms: z.array(z.enum(SYMPTOMS)) });

/** One day of the calendar: its period, and her `note` of its flow and symptoms. */
export function CycleDaySheet({ date, note, close }) {
  const { t } = useTranslation('body');
  const period = periodOn(useRecords('periods').records, date);
  const values = { flow: note?.flow ?? null, symptoms: note?.symptoms ?? [] };

  async function onSave(fields) {
    if (edited) await saveCycleNote(note, { date, ...fields });
    close();
    if (edited) showToast(t('note.saved'));
  }

  const { form, save, problem, edited } = useSchemaForm({ schema, values, onSave });
  return (
    <Sheet title={formatLongDate(date)} edited={edited}>
      <ListCard>
        <ListRow
          icon={Droplet}
          color="cycle"
          title={t(period ? 'period.edit' : 'period.addFrom')}
          onPress={() => openPeriodSheet(period ? { record: period } : { startDate: date })}
        />
      </ListCard>
      <FormField form={form} name="flow" as={FlowChoice} />
      <FormField form={form} name="symptoms" as={SymptomChoice} />
      <ProblemNotice problem={problem} />
      <Button label={t(edited ? 'actions.save' : 'actions.done')} onPress={save} />
    </Sheet>
  );
}

function FlowChoice({ value, onChange }) {
  const { t } = useTranslation('body');
  return (
    <Field label={t('note.flow')}>
      <Row wrap>
        {FLOWS.map((flow) => (
          <Chip
            key={flow}
            label={t(`note.flows.${flow}`)}
            selected={flow === value}
            onPress={() => onChange(flow === value ? null : flow)}
          />
        ))}
      </Row>
    </Field>
  );
}

function SymptomChoice({ value, onChange }) {
  const { t } = useTranslation('body');
  const toggle = (symptom) =>
    onChange(SYMPTOMS.filter((each) => value.includes(each) !== (each === symptom)));
  return (
    <Field label={t('note.symptoms')} hint={t('note.private')}>
      <Row wrap>
        {SYMPTOMS.map((symptom) => (
          <Chip
            key={symptom}
            label={t(`note.symptomNames.${symptom}`)}
            selected={value.includes(symptom)}
            onPress={() => toggle(symptom)}
          />
        ))}
      </Row>
    </Field>
  );
}
