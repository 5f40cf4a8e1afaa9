import { dateOf, stampOn } from '@demilune/core/dates';
import { RANGES, typedNumber } from '@demilune/core/input';
import { EFFORTS } from '@demilune/core/records';
import { ACTIVITIES, activityKcal, activityOf } from '@demilune/core/workouts';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import { Button } from '@/shared/components/Button';
import { Chip, ChipChoice } from '@/shared/components/Chip';
import { ChipStrip } from '@/shared/components/ChipStrip';
import { DateField } from '@/shared/components/DateField';
import { entryDate, EntrySheet } from '@/shared/components/EntrySheet';
import { Field } from '@/shared/components/Field';
import { FormField } from '@/shared/components/FormField';
import { Segmented } from '@/shared/components/Segmented';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import { useEntryTime } from '@/shared/hooks/useEntryTime';
import { showUndo } from '@/shared/overlays';
import { log, useToday } from '@/storage';

const USUAL_MINUTES = ['15', '30', '45', '60'];

const activitySchema = z.object({
  workoutId: z.string(),
  effort: z.enum(EFFORTS),
  minutes: typedNumber(RANGES.activityMinutes),
});

/** What she left as it was in `record` keeps its time, and the estimate for her weight of that day. */
const workoutLogOf = ({ date, ...activity }, record) => ({
  ...activity,
  // The name that an import gave it no longer fits another activity.
  ...(record?.name && record.workoutId !== activity.workoutId && { name: undefined }),
  completedAt: date === record?.date ? record.completedAt : stampOn(date, Date.now()),
  estKcal:
    record && shallow(activity, activityOf(record))
      ? record.estKcal
      : activityKcal(activity, useToday.getState().kg),
});

/** Logs an `activity` of her own, or edits the `record` of one. */
export function ActivitySheet({ record, activity = activityOf(record), close }) {
  const { t } = useTranslation('workouts');
  const today = dateOf(useEntryTime());
  // The one that it opens with goes first, so that it is in view.
  const kinds = [...ACTIVITIES]
    .sort((a, b) => (b.id === activity.workoutId) - (a.id === activity.workoutId))
    .map(({ id, title }) => ({ value: id, label: title }));

  async function repeat(again) {
    const added = await log.add('workoutLogs', workoutLogOf({ ...again, date: today }));
    close();
    showUndo(t('activity.saved'), () => log.remove('workoutLogs', added));
  }

  return (
    <EntrySheet
      copy="workouts:activity"
      collection="workoutLogs"
      record={record}
      schema={activitySchema.extend({ date: entryDate(record) })}
      values={{ ...activity, minutes: String(activity.minutes), date: record?.date ?? today }}
      fieldsOf={(parsed) => workoutLogOf(parsed, record)}
      close={close}
    >
      {(form) => (
        <>
          <FormField form={form} name="workoutId" as={KindChoice} options={kinds} />
          <FormField form={form} name="minutes" as={MinutesField} />
          <FormField form={form} name="effort" as={EffortChoice} />
          <FormField form={form} name="date" as={DateField} label={t('activity.date')} />
          <form.Subscribe selector={({ values }) => values}>
            {(values) => <Outcome values={values} onRepeat={record && repeat} />}
          </form.Subscribe>
        </>
      )}
    </EntrySheet>
  );
}

function KindChoice(props) {
  const { t } = useTranslation('workouts');
  return <ChipChoice {...props} as={ChipStrip} label={t('activity.kind')} />;
}

function MinutesField({ onChange, ...field }) {
  const { t } = useTranslation('workouts');
  return (
    <Stack gap="sm">
      <TextField
        numeric
        label={t('activity.minutes')}
        unit="min"
        onChangeText={onChange}
        {...field}
      />
      <Row wrap>
        {USUAL_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={t('minutes', { minutes })}
            selected={minutes === field.value}
            onPress={() => onChange(minutes)}
            style={{ flexGrow: 1, paddingHorizontal: 8 }}
          />
        ))}
      </Row>
    </Stack>
  );
}

function EffortChoice({ value, onChange }) {
  const { t } = useTranslation('workouts');
  const label = t('filters.effort');
  const options = EFFORTS.map((effort) => ({ value: effort, label: t(`efforts.${effort}`) }));
  return (
    <Field label={label}>
      <Segmented label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

/** What the form as it stands would add to her day, and the button that logs it once more. */
function Outcome({ values, onRepeat }) {
  const { t } = useTranslation('workouts');
  const { kg, profile } = useToday();
  const activity = activitySchema.safeParse(values).data;
  if (!activity) return null;
  return (
    <>
      {!profile.hideNumbers && (
        <Text variant="small" color="secondary">
          {t('activity.estimate', { kcal: activityKcal(activity, kg) })}
        </Text>
      )}
      {onRepeat && (
        <Button
          small
          kind="secondary"
          icon={Repeat}
          label={t('activity.repeat')}
          onPress={() => onRepeat(activity)}
        />
      )}
    </>
  );
}
