import { mealKey, mealsToRepeat } from '@demilune/core/meals';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { newId } from '@/services/ids';
import { Chip } from '@/shared/components/Chip';
import { ChipStrip } from '@/shared/components/ChipStrip';
import { useFieldStyles } from '@/shared/components/Field';
import { IconButton } from '@/shared/components/IconButton';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { space, useTheme } from '@/shared/theme';
import { useHabits } from '../hooks/useHabits';
import { useShowsKcal } from '../hooks/useShowsKcal';
import { logQuickKcal } from '../logQuickKcal';
import { saveMeal } from '../saveMeal';
import { amountsOf } from '../wording';

const MAX_CHIPS = 8;

/** A meal by its first food alone, unless another of `meals` would read the same. */
function chipLabel(items, meals) {
  const short = amountsOf(items, 1);
  const isShared = meals.some((other) => other !== items && amountsOf(other, 1) === short);
  return isShared ? amountsOf(items) : short;
}

/** The meal part of the "+" sheet: the way to search, and meals that one tap logs again. */
export function MealShortcuts({ close }) {
  const { t } = useTranslation('meals');
  const { colors } = useTheme();
  const frame = useFieldStyles();
  const navigation = useNavigation();
  const showsKcal = useShowsKcal();
  const { recents, favourites, status } = useHabits();
  // One id for as long as the sheet is open, so that a double tap logs one meal.
  const [id] = useState(newId);
  const meals = status === 'ready' ? mealsToRepeat(recents, favourites) : [];

  const closeAndNavigate = (open) => () => {
    close();
    open();
  };

  async function repeat(items) {
    await saveMeal({ id, items }, { namesFoods: true });
    close();
  }

  return (
    <Stack gap="gap">
      <Row style={[frame.box, styles.field]}>
        <Touchable
          onPress={closeAndNavigate(() => navigation.navigate('NewMeal'))}
          style={styles.search}
        >
          <Search size={19} color={colors.secondary} />
          <Text color="secondary" maxFontSizeMultiplier={1.5} style={styles.prompt}>
            {t('shortcuts.search')}
          </Text>
        </Touchable>
        <IconButton
          plain
          icon={ScanBarcode}
          color="accent"
          label={t('shortcuts.scan')}
          onPress={closeAndNavigate(() => navigation.navigate('Pack'))}
        />
      </Row>
      <ChipStrip>
        {showsKcal && (
          <Chip icon={Zap} label={t('quick.chip')} onPress={closeAndNavigate(logQuickKcal)} />
        )}
        {meals.slice(0, MAX_CHIPS).map((items) => (
          <Chip
            key={mealKey(items)}
            icon={Plus}
            label={chipLabel(items, meals)}
            aria-label={t('shortcuts.repeat', { name: amountsOf(items) })}
            onPress={() => repeat(items)}
            style={styles.meal}
          />
        ))}
      </ChipStrip>
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { paddingRight: space.xs, gap: 0 },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: space.sm,
  },
  prompt: { flex: 1 },
  meal: { maxWidth: 300 },
});
