import { foodValues, ownFoodForm, valuesOfFood } from '@demilune/core/meals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId } from '@/services/ids';
import { Button } from '@/shared/components/Button';
import { FormField } from '@/shared/components/FormField';
import { ProblemNotice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { removeWithUndo } from '@/shared/overlays';
import { useShowsKcal } from '../hooks/useShowsKcal';
import { saveOwnFood } from '../saveOwnFood';
import { BarcodeControl } from './BarcodeControl';
import { FoodFields } from './FoodFields';

/** Edits her `food`, or makes a new one called `name`. It closes with the stored record. */
export function OwnFoodSheet({ food, name = food.name, close }) {
  const { t } = useTranslation('meals');
  const [id] = useState(newId);
  const hidesKcal = !useShowsKcal();
  const opened = food ? valuesOfFood(food, { hidesKcal }) : foodValues({ name });
  const { form, save, problem, edited } = useSchemaForm({
    schema: ownFoodForm({ hidesKcal, opened }),
    values: opened,
    onSave: async (fields) => close(await saveOwnFood(fields, { id, opened: food })),
  });

  async function remove() {
    await removeWithUndo('ownFoods', food, t('ownFood.deleted', { name }));
    close();
  }

  const caption = (
    <Text variant="small" color="secondary">
      {t('ownFood.caption')}
    </Text>
  );

  return (
    <Sheet title={t(food ? 'ownFood.editTitle' : 'ownFood.new')} caption={caption} edited={edited}>
      <FormField form={form} name="name" label={t('ownFood.name')} />
      <FoodFields form={form} />
      <FormField form={form} name="barcode" as={BarcodeControl} />
      <ProblemNotice problem={problem} />
      <Stack gap="sm">
        <Button label={t('actions.save')} onPress={save} />
        {food && <Button small kind="quiet" label={t('ownFood.delete')} onPress={remove} />}
      </Stack>
    </Sheet>
  );
}
