import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Loaded } from '@/shared/components/Loaded';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { formatDay } from '@/shared/copy';
import { space } from '@/shared/theme';
import { useToday } from '@/storage';
import { ScanRow } from './ScanRow';

/** The scans of a `useScanHistory`, by day. While she chooses, `picks` holds those chosen so far. */
export function ScanList({ history, picks, onPress }) {
  const { t } = useTranslation('labels');
  const today = useToday((day) => day.date);
  const list = useRef(null);
  const { scans, search, older } = history;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  const renderScan = ({ item: scan, index }) => (
    <View style={styles.row}>
      {scan.date !== scans[index - 1]?.date && (
        <SectionTitle title={formatDay(scan.date, today)} style={styles.day} />
      )}
      <ScanRow
        scan={scan}
        picked={picks?.some(({ id }) => id === scan.id)}
        onPress={() => onPress(scan)}
      />
    </View>
  );

  return (
    <FlashList
      ref={list}
      data={scans}
      keyExtractor={({ id }) => id}
      renderItem={renderScan}
      onEndReached={history.loadOlder}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListFooterComponent={
        <Loaded from={older}>
          {scans.length === 0 && (
            <EmptyState
              icon={Search}
              title={t('history.noMatch.title')}
              body={t('history.noMatch.body')}
            >
              <Button
                kind="secondary"
                label={t('history.noMatch.action')}
                onPress={history.clearSearch}
              />
            </EmptyState>
          )}
        </Loaded>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md, paddingBottom: space.lg },
  row: { paddingTop: space.sm },
  day: { paddingVertical: space.sm },
});
