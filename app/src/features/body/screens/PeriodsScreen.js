import { periodSpans } from '@demilune/core/cycle';
import { addMonths, datesOfMonth, monthOf } from '@demilune/core/dates';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { Loaded } from '@/shared/components/Loaded';
import { MonthCalendar } from '@/shared/components/MonthCalendar';
import { Screen } from '@/shared/components/Screen';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { SourcesLink } from '@/shared/components/SourcesLink';
import { Text } from '@/shared/components/Text';
import { formatDay } from '@/shared/copy';
import { openSheet } from '@/shared/overlays';
import { useRecords, useToday } from '@/storage';
import { CycleDaySheet } from '../components/CycleDaySheet';
import { PeriodList } from '../components/PeriodList';
import { useCycleMarks } from '../hooks/useCycleMarks';
import { openPeriodSheet } from '../sheets';
import { noteSummary, predictionSentence } from '../wording';

export function PeriodsScreen({ navigation }) {
  const { t } = useTranslation('body');
  const { date: today, cycle } = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const spans = periodSpans(useRecords('periods').records);
  const { markOf, notes, ...notesRead } = useCycleMarks(datesOfMonth(month));
  const openDay = (date) => void openSheet(CycleDaySheet, { date, note: notes.get(date) });

  return (
    <Screen
      title={t('period.title')}
      action={
        <IconButton
          icon={SlidersHorizontal}
          label={t('period.settings')}
          onPress={() => navigation.navigate('CycleSettings')}
        />
      }
      footer={<Button label={t(`period.${cycle.nextStep}`)} onPress={openPeriodSheet} />}
    >
      {cycle.timing && (
        <Card glow="cycle" gap="xs">
          <Text variant="title">{t('period.cycleDay', { day: cycle.cycleDay })}</Text>
          <Text color="secondary">{predictionSentence({ date: today, cycle })}</Text>
          {cycle.recentLengths.length > 0 && (
            <Text variant="small" color="secondary">
              {t('period.lengths', { lengths: cycle.recentLengths.join(', ') })}
            </Text>
          )}
        </Card>
      )}
      <Card gap="sm">
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          today={today}
          lastMonth={addMonths(monthOf(today), 3)}
          markOf={markOf}
          onPressDay={openDay}
        />
        <Text variant="small" color="secondary">
          {t('period.tapHint')}
        </Text>
      </Card>
      <Loaded from={notesRead}>
        {notes.size > 0 && (
          <>
            <SectionTitle title={t('note.list')} />
            <ListCard>
              {[...notes.values()].reverse().map((note) => (
                <ListRow
                  key={note.date}
                  title={formatDay(note.date, today)}
                  detail={noteSummary(note)}
                  onPress={() => openDay(note.date)}
                />
              ))}
            </ListCard>
          </>
        )}
      </Loaded>
      <PeriodList spans={spans} today={today} />
      <SourcesLink topic="cycle" />
    </Screen>
  );
}
