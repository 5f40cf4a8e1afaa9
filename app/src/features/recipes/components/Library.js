import { leavesFoodOut } from '@demilune/core/recipes';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Heart from 'lucide-react-native/icons/heart';
import Search from 'lucide-react-native/icons/search';
import Utensils from 'lucide-react-native/icons/utensils';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Loaded } from '@/shared/components/Loaded';
import { Text } from '@/shared/components/Text';
import { space } from '@/shared/theme';
import { useFilters } from '../hooks/useFilters';
import { useLibrary } from '../hooks/useLibrary';
import { FilterBar } from './FilterBar';
import { RecipeCard } from './RecipeCard';

const EMPTY_ICONS = { any: Search, fits: Utensils, favourites: Heart, own: CookingPot };

const Note = (props) => (
  <Text variant="small" color="secondary" align="center" style={styles.note} {...props} />
);

export function Library({ query, onClearQuery }) {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const list = useRef(null);
  const { filters, setFilters, countsKcal } = useFilters();
  const { recipes, favouriteIds, hiddenCount, empty, read } = useLibrary(query, filters);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters]);

  function showAll() {
    setFilters({});
    onClearQuery();
  }

  return (
    <>
      <FilterBar filters={filters} countsKcal={countsKcal} onChange={setFilters} />
      <Loaded from={read}>
        <FlashList
          ref={list}
          data={recipes}
          numColumns={2}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <RecipeCard recipe={item} favourite={favouriteIds.has(item.id)} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.grid}
          ListEmptyComponent={
            <EmptyState
              icon={EMPTY_ICONS[empty]}
              title={t(`empty.${empty}.title`)}
              body={t(`empty.${empty}.body`)}
            >
              {empty === 'own' && (
                <Button
                  label={t('empty.write')}
                  onPress={() => navigation.navigate('RecipeEditor')}
                />
              )}
              <Button kind="secondary" label={t('empty.reset')} onPress={showAll} />
            </EmptyState>
          }
          ListHeaderComponent={
            leavesFoodOut(query) ? <Note>{t('search.checkPackets')}</Note> : null
          }
          ListFooterComponent={
            hiddenCount > 0 ? <Note>{t('hidden', { count: hiddenCount })}</Note> : null
          }
        />
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.md - space.gap / 2, paddingBottom: space.md },
  note: { padding: space.sm },
});
