import { TEXT_LIMITS } from '@demilune/core/input';
import { isDoubtful, itemOfOwnFood } from '@demilune/core/meals';
import { FlashList } from '@shopify/flash-list';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Utensils from 'lucide-react-native/icons/utensils';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/shared/components/Chip';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { Loaded } from '@/shared/components/Loaded';
import { ProblemNotice } from '@/shared/components/Notice';
import { Segmented } from '@/shared/components/Segmented';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import { openSheet, showProblem } from '@/shared/overlays';
import { space } from '@/shared/theme';
import { useTextAnswers } from '../askAboutText';
import { TABS, useFoodChoices } from '../hooks/useFoodChoices';
import { useShowsKcal } from '../hooks/useShowsKcal';
import { AskAiButton } from './AskAiButton';
import { FoodRow } from './FoodRow';
import { KcalSheet } from './KcalSheet';
import { OwnFoodSheet } from './OwnFoodSheet';
import { ScanPackChip } from './ScanPackChip';
import { TextAnswers } from './TextAnswers';
import { TypedMeal } from './TypedMeal';

const EMPTY_ICONS = { recent: Utensils, favourites: Heart, own: CookingPot, search: Search };
// Each keystroke draws the rows afresh, so few are kept ready below the screen.
const DRAW_DISTANCE = 80;

/** One field for a food or a whole meal, over what she has had before. Children go under the field. */
export function FoodPicker({ text, onType, mealType, onPick, children }) {
  const { t } = useTranslation('meals');
  const list = useRef(null);
  const [tab, setTab] = useState(TABS[0]);
  const [hasTyped, setHasTyped] = useState(false);
  const choices = useFoodChoices({ text, tab, mealType });
  const { rows, meal, problem, isSearch, isSearching } = choices;
  const isUnknown = isSearch && rows.length === 0 && !meal && !problem;
  const hasAnswer = useTextAnswers(text.trim()).length > 0;
  const isInDoubt = meal && (meal.unread.length > 0 || meal.items.some(isDoubtful));
  const emptiness = isSearch ? 'search' : tab;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text]);

  function type(typed) {
    setHasTyped(true);
    onType(typed);
  }

  async function pickTypedMeal() {
    if (meal) onPick(meal);
  }

  const otherWays = (
    <OtherWays name={text.trim().slice(0, TEXT_LIMITS.name)} centred={isSearch} onPick={onPick} />
  );
  const header = (
    <Stack gap="gap" style={styles.header}>
      {/* Once she types, the room above the keyboard belongs to the results. */}
      {!(hasTyped && isSearch) && children}
      <TextAnswers text={text.trim()} onPick={onPick} />
      {meal && <TypedMeal meal={meal} onAdd={pickTypedMeal} />}
      {isInDoubt && <AskAiButton text={text.trim()} />}
      <ProblemNotice problem={problem} />
      {!isSearch && otherWays}
      {!isSearch && (
        <Segmented
          label={t('picker.tabs')}
          options={TABS.map((value) => ({ value, label: t(`picker.tab.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      )}
    </Stack>
  );
  const footer = (
    <Loaded from={choices}>
      {rows.length === 0 && !meal && !problem && !hasAnswer && (
        <EmptyState
          icon={EMPTY_ICONS[emptiness]}
          color="calories"
          title={t(`picker.empty.${emptiness}.title`)}
          body={t(`picker.empty.${emptiness}.body`, { text: text.trim() })}
        />
      )}
      {isSearch && (
        <Stack gap="md" style={styles.afterResults}>
          {(isUnknown || (!meal && choices.wantsLookUp)) && <AskAiButton text={text.trim()} />}
          {otherWays}
          {isSearching && (
            <Text variant="small" color="secondary" align="center">
              {t('picker.looking')}
            </Text>
          )}
        </Stack>
      )}
    </Loaded>
  );

  return (
    <>
      <TextField
        label={t('shortcuts.search')}
        labelHidden
        placeholder={t('shortcuts.search')}
        hint={!isSearch && t('picker.example')}
        icon={Search}
        grows
        autoFocus
        autoCapitalize="none"
        returnKeyType="done"
        value={text}
        onChangeText={type}
        onSubmitEditing={() => pickTypedMeal().catch(showProblem)}
        trailing={
          isSearch && (
            <IconButton
              plain
              icon={X}
              label={t('picker.clear')}
              onPress={() => onType('')}
              style={styles.clear}
            />
          )
        }
        style={styles.field}
      />
      <FlashList
        ref={list}
        data={rows}
        drawDistance={DRAW_DISTANCE}
        renderItem={({ item: row }) => (
          <FoodRow {...row} ownFoods={choices.ownFoods} onPress={() => onPick(row)} />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

function OtherWays({ name, centred, onPick }) {
  const { t } = useTranslation('meals');
  const showsKcal = useShowsKcal();
  const pickOne = (item) => onPick({ items: [item] });

  async function addOwnFood() {
    const food = await openSheet(OwnFoodSheet, { name });
    if (food) pickOne(itemOfOwnFood(food));
  }

  return (
    <Row wrap justify={centred && 'center'}>
      <ScanPackChip onItem={pickOne} />
      {showsKcal && (
        <Chip
          icon={Zap}
          label={t('quick.chip')}
          aria-label={t('quick.title')}
          onPress={() => openSheet(KcalSheet, { onSave: pickOne })}
        />
      )}
      <Chip icon={Plus} label={t('ownFood.new')} onPress={addOwnFood} />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: space.md, marginVertical: space.xs },
  clear: { marginRight: -space.gap },
  list: { paddingHorizontal: space.md, paddingBottom: space.lg },
  header: { paddingTop: space.sm, paddingBottom: space.xs },
  afterResults: { paddingTop: space.md },
});
