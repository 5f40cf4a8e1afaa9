import { clockOfStamp, dateOfStamp } from '@demilune/core/dates';
import { shareOf, typeOf, withShare, withSpoonful } from '@demilune/core/meals';
import { MEAL_TYPES } from '@demilune/core/records';
import { useNavigation } from '@react-navigation/native';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipChoice } from '@/shared/components/Chip';
import { ChipStrip } from '@/shared/components/ChipStrip';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { formatDay } from '@/shared/copy';
import { openSheet } from '@/shared/overlays';
import { space } from '@/shared/theme';
import { useToday } from '@/storage';
import { DraftItems } from './DraftItems';
import { FavouriteChip } from './FavouriteChip';
import { MealPhoto } from './MealPhoto';
import { MealTotal } from './MealTotal';
import { NoteField } from './NoteField';
import { OilsAndSauces } from './OilsAndSauces';
import { ShareChoice } from './ShareChoice';
import { TimeSheet } from './TimeSheet';

/** Everything in a draft, each part a tap from being corrected. `onFind` opens the search. */
export function MealReview({ draft, change, extraChip, onFind }) {
  const { t } = useTranslation('meals');
  const today = useToday((day) => day.date);
  const { eatenAt } = draft;
  const set = (fields) => change((latest) => ({ ...latest, ...fields }));
  const navigation = useNavigation();

  // If she had a fifth, the whole is a recipe for five.
  const saveAsRecipe = () =>
    navigation.navigate('RecipeEditor', {
      items: draft.whole ?? draft.items,
      mealType: typeOf(draft),
      servings: draft.whole && Number((1 / shareOf(draft)).toFixed(2)),
    });

  return (
    <>
      <MealPhoto draft={draft} change={change} />
      <MealTotal draft={draft} />
      <DraftItems draft={draft} change={change} onFind={onFind} />
      <ChipStrip>
        <Chip icon={Plus} label={t('review.addFood')} onPress={() => onFind()} />
        <FavouriteChip draft={draft} />
        {extraChip && <Chip {...extraChip} />}
        {draft.items.length > 1 && (
          <Chip icon={CookingPot} label={t('review.recipe')} onPress={saveAsRecipe} />
        )}
      </ChipStrip>

      <SectionTitle title={t('share.title')} style={styles.section} />
      <ShareChoice
        share={shareOf(draft)}
        onChange={(share) => change((latest) => withShare(latest, share))}
      />

      <SectionTitle
        title={t('review.when', {
          day: formatDay(dateOfStamp(eatenAt), today),
          clock: clockOfStamp(eatenAt),
        })}
        action={{
          label: t('review.changeTime'),
          onPress: () => openSheet(TimeSheet, { eatenAt, onSave: set }),
        }}
        style={styles.section}
      />
      <ChipChoice
        label={t('review.type')}
        options={MEAL_TYPES.map((value) => ({ value, label: t(`mealTypes.${value}`) }))}
        value={typeOf(draft)}
        onChange={(type) => set({ type })}
      />

      <SectionTitle title={t('review.oil')} style={styles.section} />
      <OilsAndSauces onAdd={(item) => change((latest) => withSpoonful(latest, item))} />
      <NoteField
        placeholder={t('review.notePrompt')}
        value={draft.note}
        onChange={(note) => set({ note })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
});
