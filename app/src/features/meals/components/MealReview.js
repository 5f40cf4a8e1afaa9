import { clockOfStamp, dateOfStamp } from '@demilune/core/dates';
import {
  typeOf,
  withHalfToggled,
  withReplaced,
  withRestored,
  withSpoonful,
} from '@demilune/core/meals';
import { MEAL_TYPES } from '@demilune/core/records';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipChoice } from '@/shared/components/Chip';
import { Notice } from '@/shared/components/Notice';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Row, Stack } from '@/shared/components/Stack';
import { formatDay } from '@/shared/copy';
import { openSheet, showUndo } from '@/shared/overlays';
import { space } from '@/shared/theme';
import { useToday } from '@/storage';
import { AmountSheet } from './AmountSheet';
import { FavouriteChip } from './FavouriteChip';
import { ItemCard } from './ItemCard';
import { KcalSheet } from './KcalSheet';
import { MealPhoto } from './MealPhoto';
import { MealTotal } from './MealTotal';
import { NoteField } from './NoteField';
import { OilsAndSauces } from './OilsAndSauces';
import { TimeSheet } from './TimeSheet';

/** Everything in a draft, each part a tap from being corrected. `onFind` opens the search. */
export function MealReview({ draft, change, extraChip, onFind }) {
  const { t } = useTranslation('meals');
  const today = useToday((day) => day.date);
  const { items, eatenAt, unread } = draft;
  const set = (fields) => change((latest) => ({ ...latest, ...fields }));

  async function editItem(item, at) {
    const action = await openSheet(item.unweighed ? KcalSheet : AmountSheet, {
      item,
      onSave: (edited) => change((latest) => withReplaced(latest, at, [edited])),
    });
    if (action === 'swap') onFind({ at });
    if (action !== 'remove') return;
    change((latest) => withReplaced(latest, at, []));
    showUndo(t('review.removed', { name: item.name }), () =>
      change((latest) => withRestored(latest, at, item)),
    );
  }

  return (
    <>
      <MealPhoto draft={draft} change={change} />
      <MealTotal draft={draft} />
      <Stack gap="sm">
        {items.map((item, at) => (
          <ItemCard key={at} item={item} onPress={() => editItem(item, at)} />
        ))}
      </Stack>
      {unread.length > 0 && (
        <Notice color="caution" text={t('review.unread')}>
          <Row wrap>
            {unread.map((phrase) => (
              <Chip key={phrase} icon={Search} label={phrase} onPress={() => onFind({ phrase })} />
            ))}
          </Row>
        </Notice>
      )}
      <Row wrap>
        <Chip icon={Plus} label={t('review.addFood')} onPress={() => onFind()} />
        <Chip
          label={t('review.half')}
          selected={Boolean(draft.whole)}
          onPress={() => change(withHalfToggled)}
        />
        <FavouriteChip draft={draft} />
        {extraChip && <Chip {...extraChip} />}
      </Row>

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
