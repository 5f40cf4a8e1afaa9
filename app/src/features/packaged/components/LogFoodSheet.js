import { itemOfOwnFood, servingGramsOf } from '@demilune/core/meals';
import { useState } from 'react';
import { Nutrients, useHabits, useVerdicts, Verdicts } from '@/features/meals';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/Sheet';
import { HowMuch } from './HowMuch';

/** One of her foods, at the amount that she usually has. It closes once `onLog(item)` is done. */
export function LogFoodSheet({ food, label, onLog, close }) {
  const { usuals, status } = useHabits();
  const [choice, setChoice] = useState();
  const { grams } = choice ?? usuals.find(({ foodId }) => foodId === food.id) ?? {};
  const item = itemOfOwnFood(food, grams);
  const verdicts = useVerdicts([item]);

  async function logIt() {
    await onLog(item);
    close();
  }

  return (
    <Sheet
      title={food.name}
      caption={
        <>
          <Nutrients item={item} />
          <Verdicts verdicts={verdicts} />
        </>
      }
    >
      <HowMuch
        food={food}
        servingGrams={servingGramsOf(food)}
        unit={food.unit}
        grams={grams}
        onChange={(picked) => setChoice({ grams: picked })}
      />
      <Button label={label} disabled={status === 'loading'} onPress={logIt} />
    </Sheet>
  );
}
