import { monthOf } from '@demilune/core/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { Field } from '@/shared/components/Field';
import { MonthCalendar } from '@/shared/components/MonthCalendar';
import { formatLongDate } from '@/shared/copy';
import { space } from '@/shared/theme';

/** A calendar, because the platform's date picker cannot start with no date. */
export function LastPeriodField({ today, value, onChange }) {
  const { t } = useTranslation('onboarding');
  const [month, setMonth] = useState(monthOf(value ?? today));
  const chosen = { look: 'filled', color: 'cycle', spoken: t('cycle.chosen') };
  return (
    <Field
      label={t('cycle.lastStart')}
      hint={value ? t('cycle.started', { date: formatLongDate(value) }) : t('cycle.notSure')}
    >
      <Card style={{ padding: space.sm }}>
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          today={today}
          markOf={(date) => (date === value ? chosen : undefined)}
          onPressDay={(date) => onChange(date === value ? null : date)}
        />
      </Card>
    </Field>
  );
}
