import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { Loaded } from '@/shared/components/Loaded';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { formatDay } from '@/shared/copy';
import { accountValue, useRecords, useToday } from '@/storage';
import { totalOf } from '../wording';

function PastImport({ summary, onUndo }) {
  const { t } = useTranslation('importExport');
  const today = useToday((day) => day.date);
  const sources = summary.sources.join(', ') || t('start.table');
  const records = t('counts.records', { count: totalOf(summary.added) });
  return (
    <ListRow
      title={sources}
      detail={`${records} · ${formatDay(summary.date, today)}`}
      trailing={
        <Button
          small
          kind="secondary"
          label={t('actions.undo')}
          aria-label={t('undo.of', { sources })}
          onPress={() => void onUndo(summary)}
        />
      }
    />
  );
}

export function PastImports({ onUndo }) {
  const { t } = useTranslation('importExport');
  const imports = useRecords('imports');
  const unfinished = accountValue('unfinishedImport').use();
  const kept = imports.records
    .filter(({ id, undone }) => !undone && id !== unfinished?.id)
    .reverse();
  return (
    <Loaded from={imports}>
      {kept.length > 0 && (
        <>
          <SectionTitle title={t('start.past')} />
          <ListCard>
            {kept.map((summary) => (
              <PastImport key={summary.id} summary={summary} onUndo={onUndo} />
            ))}
          </ListCard>
        </>
      )}
    </Loaded>
  );
}
