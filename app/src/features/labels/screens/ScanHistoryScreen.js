import Scale from 'lucide-react-native/icons/scale';
import ScanText from 'lucide-react-native/icons/scan-text';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { Loaded } from '@/shared/components/Loaded';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { HistorySearch } from '../components/HistorySearch';
import { ScanList } from '../components/ScanList';
import { useScanHistory } from '../hooks/useScanHistory';
import { titleOf } from '../scans';

/** Her saved scans. Opened with `compareWith`, it only asks for the scan to set beside that one. */
export function ScanHistoryScreen({ navigation, route }) {
  const { t } = useTranslation('labels');
  const compareWith = route.params?.compareWith;
  const history = useScanHistory();
  const [ownPicks, setPicks] = useState();
  const picks = compareWith ? [compareWith] : ownPicks;
  const first = picks?.[0];
  const stored = history.recent.records.length;

  function pick(scan) {
    if (!first) return setPicks([scan]);
    if (first.id === scan.id) return setPicks([]);
    setPicks(undefined);
    const open = compareWith ? navigation.replace : navigation.navigate;
    return open('CompareScans', { scans: [first, scan] });
  }

  const compareButton = (
    <IconButton
      icon={picks ? X : Scale}
      label={t(picks ? 'actions.cancel' : 'compare.title')}
      onPress={() => setPicks(picks ? undefined : [])}
    />
  );
  const prompt = first ? t('compare.pickSecond', { name: titleOf(first) }) : t('compare.pickFirst');

  return (
    <Screen
      scrolls={false}
      title={t(picks ? 'compare.title' : 'history.screen')}
      action={stored > 1 && !compareWith && compareButton}
      footer={picks && <Notice role="status" icon={Scale} text={prompt} />}
    >
      <Loaded from={history.recent}>
        {stored === 0 ? (
          <EmptyState
            icon={ScanText}
            title={t('history.empty.title')}
            body={t('history.empty.body')}
          >
            <Button
              label={t('history.empty.action')}
              onPress={() => navigation.popTo('LabelCamera', {})}
            />
          </EmptyState>
        ) : (
          <>
            <HistorySearch search={history.search} onChange={history.narrow} />
            <ScanList
              history={history}
              picks={picks}
              onPress={picks ? pick : (scan) => navigation.navigate('Scan', { scan })}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
