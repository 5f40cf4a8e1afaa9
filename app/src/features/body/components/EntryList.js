import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { Loaded } from '@/shared/components/Loaded';
import { Screen } from '@/shared/components/Screen';
import { formatDay } from '@/shared/copy';
import { space } from '@/shared/theme';
import { useToday } from '@/storage';

const Gap = () => <View style={{ height: space.sm }} />;

/** A screen of a `useRecords` result, newest first. `describe` gives a row its words. */
export function EntryList({ kind, entries, icon, describe, openSheet }) {
  const { t } = useTranslation('body');
  const today = useToday(({ date }) => date);
  const newestFirst = useMemo(() => [...entries.records].reverse(), [entries.records]);
  const rowOf = ({ item: record }) => (
    <ListCard>
      <ListRow
        title={formatDay(record.date, today)}
        onPress={() => openSheet({ record })}
        {...describe(record)}
      />
    </ListCard>
  );
  return (
    <Screen
      scrolls={false}
      title={t(`${kind}.list`)}
      action={<IconButton icon={Plus} label={t('actions.add')} onPress={openSheet} />}
    >
      <Loaded from={entries}>
        {newestFirst.length === 0 ? (
          <EmptyState
            icon={icon}
            color="friendly"
            title={t(`${kind}.emptyTitle`)}
            body={t(`${kind}.emptyBody`)}
          >
            <Button label={t(`${kind}.first`)} onPress={openSheet} />
          </EmptyState>
        ) : (
          <FlashList
            data={newestFirst}
            keyExtractor={({ id }) => id}
            renderItem={rowOf}
            ItemSeparatorComponent={Gap}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ padding: space.md, paddingTop: space.xs }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
