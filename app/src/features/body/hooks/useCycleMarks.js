import { cycleCalendar, notesByDate } from '@demilune/core/cycle';
import { useTranslation } from 'react-i18next';
import { todayInput, useRecords } from '@/storage';
import { noteSummary } from '../wording';

const LOOKS = { logged: 'filled', predicted: 'washed', possible: 'dashed' };

/** For a calendar of `dates`: `markOf(date)`, her `notes` by date, and how reading those went. */
export function useCycleMarks(dates) {
  const { t } = useTranslation('body');
  const periods = useRecords('periods').records;
  const { records, ...read } = useRecords('cycleNotes', { from: dates[0], to: dates.at(-1) });
  const days = cycleCalendar({ ...todayInput(), periods }, dates);
  const notes = notesByDate(records);

  function markOf(date) {
    const kind = Object.keys(LOOKS).find((each) => days[dates.indexOf(date)][each]);
    const note = notes.get(date);
    return {
      look: LOOKS[kind],
      color: 'cycle',
      hasNote: Boolean(note),
      spoken: [kind && t(`period.${kind}`), note && noteSummary(note)].filter(Boolean).join(', '),
    };
  }

  return { ...read, markOf, notes };
}
