import { MINUTE } from '@demilune/core/dates';
import { FAST_HOURS, lengthBetween, pickedTimes, timesToPick } from '@demilune/core/fasting';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { z } from 'zod';
import { Button } from '@/shared/components/Button';
import { ClockField } from '@/shared/components/ClockField';
import { DateField } from '@/shared/components/DateField';
import { FormField } from '@/shared/components/FormField';
import { Notice, ProblemNotice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatDuration } from '@/shared/copy';
import { useNow } from '@/shared/hooks/useNow';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { MealDuringFast } from './MealDuringFast';

const moment = z.object({ date: z.iso.date(), clock: z.iso.time() });
const schema = z.object({ start: moment, end: moment.optional() });

/** Lets her move the `editable` ones of the `initial` instants, `{ start, end? }`, and saves them all. */
export function TimesSheet({
  title,
  note,
  initial,
  editable = Object.keys(initial),
  saveLabel,
  onSave,
  onDelete,
  close,
}) {
  const { t } = useTranslation('fasting');
  const { fontScale } = useWindowDimensions();
  const { form, save, problem, edited } = useSchemaForm({
    schema,
    values: timesToPick(initial),
    async onSave(picked) {
      await onSave(pickedTimes(initial, picked));
      close();
    },
  });

  // Field by field, so that the date counts as her choice and no longer follows the time.
  function startFrom(start) {
    const { date, clock } = timesToPick({ start }).start;
    form.setFieldValue('start.date', date);
    form.setFieldValue('start.clock', clock);
  }

  async function remove() {
    await onDelete();
    close();
  }

  return (
    <Sheet title={title} edited={edited}>
      {note ? <Notice text={note} /> : null}
      {editable.map((name) => (
        <Row key={name} wrap gap="gap" align="flex-end">
          <FormField
            form={form}
            name={`${name}.date`}
            as={DateField}
            label={t(`times.${name}.date`)}
            style={{ flex: 1, minWidth: 160 * fontScale }}
          />
          <ClockField
            form={form}
            name={`${name}.clock`}
            dateName={`${name}.date`}
            hoursBack={FAST_HOURS['16:8']}
            label={t(`times.${name}.clock`)}
            style={{ flex: 1, minWidth: 136 * fontScale }}
          />
        </Row>
      ))}
      <form.Subscribe selector={({ values }) => values}>
        {(picked) => <Preview {...pickedTimes(initial, picked)} onStartFrom={startFrom} />}
      </form.Subscribe>
      <ProblemNotice problem={problem} />
      <Stack gap="sm">
        <Button label={saveLabel ?? t('actions.save')} onPress={save} />
        {onDelete && <Button small kind="quiet" label={t('times.delete')} onPress={remove} />}
      </Stack>
    </Sheet>
  );
}

function Preview({ start, end, onStartFrom }) {
  const { t } = useTranslation('fasting');
  const now = useNow(MINUTE);
  const length = lengthBetween(start, end ?? now);
  return (
    <>
      <Row spread accessible aria-live="polite">
        <Text color="secondary">{t(end ? 'times.length' : 'times.soFar')}</Text>
        <Text variant="title">{length < 0 ? '–' : formatDuration(length)}</Text>
      </Row>
      <MealDuringFast start={start} end={end ?? now} onStartFrom={!end && onStartFrom} />
    </>
  );
}
