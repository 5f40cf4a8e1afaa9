import { typeOf, withPicked } from '@demilune/core/meals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/shared/components/Screen';
import { useBackButton } from '@/shared/hooks/useBackButton';
import { FoodPicker } from './FoodPicker';
import { MealReview } from './MealReview';

/**
 * A whole screen for a draft: its review, or the search while she adds to it. Children go on top.
 * `renderReview(onFind)` takes the place of a meal's review, and is shown even with no foods.
 */
export function MealEditor({
  draft,
  change,
  title,
  action,
  extraChip,
  footer,
  renderReview,
  children,
}) {
  const { t } = useTranslation('meals');
  // While she searches: `at` is the item to swap, and `phrase` the unread words to settle, if any.
  const [picking, setPicking] = useState(null);

  function stopPicking() {
    change((latest) => ({ ...latest, text: '' }));
    setPicking(null);
  }
  useBackButton(stopPicking, Boolean(picking));

  function pick(picked) {
    change((latest) => withPicked(latest, picked, picking ?? {}));
    setPicking(null);
  }

  function startPicking(wish = {}) {
    change((latest) => ({ ...latest, text: wish.phrase ?? latest.text }));
    setPicking(wish);
  }

  if (!picking && (renderReview || draft.items.length > 0)) {
    return (
      <Screen title={title} action={action} footer={footer}>
        {children}
        {renderReview?.(startPicking) ?? (
          <MealReview draft={draft} change={change} extraChip={extraChip} onFind={startPicking} />
        )}
      </Screen>
    );
  }

  const swapped = draft.items[picking?.at];
  return (
    <Screen
      scrolls={false}
      title={swapped ? t('picker.swapTitle', { name: swapped.name }) : t('picker.title')}
      {...(picking ? { onBack: stopPicking } : { action })}
    >
      <FoodPicker
        text={draft.text}
        onType={(text) => change((latest) => ({ ...latest, text }))}
        mealType={typeOf(draft)}
        onPick={pick}
      >
        {!picking && children}
      </FoodPicker>
    </Screen>
  );
}
