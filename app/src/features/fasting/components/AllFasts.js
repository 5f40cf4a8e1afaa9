import { monthOf } from '@demilune/core/dates';
import { FlashList } from '@shopify/flash-list';
import Moon from 'lucide-react-native/icons/moon';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Loaded } from '@/shared/components/Loaded';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { formatMonth } from '@/shared/copy';
import { space, themedStyles } from '@/shared/theme';
import { useCountsHours } from '../hooks/useCountsHours';
import { usePastFasts } from '../hooks/usePastFasts';
import { openPastFast } from '../timeSheets';
import { FastRow } from './FastRow';

const PAGE_SIZE = 60;

const withMonthHeadings = (fasts) =>
  fasts.flatMap((fast, index) => {
    const month = monthOf(fast.date);
    const row = { key: fast.id, fast };
    return index > 0 && monthOf(fasts[index - 1].date) === month
      ? row
      : [{ key: month, month }, row];
  });

export function AllFasts() {
  const { t } = useTranslation('fasting');
  const styles = useStyles();
  const countsHours = useCountsHours();
  const { fasts, read, showMore } = usePastFasts(PAGE_SIZE);
  const rows = useMemo(() => withMonthHeadings(fasts), [fasts]);
  return (
    <FlashList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ month }) => (month ? 'month' : 'fast')}
      renderItem={({ item: { month, fast } }) =>
        month ? (
          <SectionTitle title={formatMonth(month)} style={styles.month} />
        ) : (
          <View style={styles.row}>
            <FastRow fast={fast} />
          </View>
        )
      }
      onEndReached={showMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListFooterComponent={
        <Loaded from={read}>
          {fasts.length === 0 && (
            <EmptyState icon={Moon} title={t('history.empty.title')} body={t('history.empty.body')}>
              {countsHours && <Button label={t('times.add')} onPress={openPastFast} />}
            </EmptyState>
          )}
        </Loaded>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  list: { paddingHorizontal: space.md, paddingBottom: space.lg },
  month: { paddingTop: space.lg, paddingBottom: space.xs },
  row: { borderBottomWidth: 1, borderBottomColor: colors.border },
}));
