import { MACROS, ownFoodForm, ownFoodFormWithoutKcal } from '@demilune/core/meals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { newId } from '@/services/ids';
import { Button } from '@/shared/components/Button';
import { FormField } from '@/shared/components/FormField';
import { ProblemNotice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { removeWithUndo, saveEdit } from '@/shared/overlays';
import { log } from '@/storage';
import { useShowsKcal } from '../hooks/useShowsKcal';

const asTyped = (figures, valueOf) =>
  Object.fromEntries(figures.map((figure) => [figure, String(valueOf(figure))]));

const typedWithKcal = (food) =>
  asTyped(['grams', 'kcal', ...MACROS], (figure) => food?.[figure] ?? '');

// A stored 0 may be a macro that she left blank, which is nothing to work out energy from.
const typedWithoutKcal = (food) => asTyped(['grams', ...MACROS], (figure) => food?.[figure] || '');

/** Edits her `food`, or makes a new one called `name`. It closes with the stored record. */
export function OwnFoodSheet({ food, name = food.name, close }) {
  const { t } = useTranslation('meals');
  const showsKcal = useShowsKcal();
  const [id] = useState(newId);
  const { form, save, problem, edited } = useSchemaForm({
    schema: showsKcal ? ownFoodForm : ownFoodFormWithoutKcal(food),
    values: { name, ...(showsKcal ? typedWithKcal(food) : typedWithoutKcal(food)) },
    onSave: async (fields) =>
      close(
        await (food ? saveEdit('ownFoods', food, fields) : log.add('ownFoods', { id, ...fields })),
      ),
  });

  async function remove() {
    await removeWithUndo('ownFoods', food, t('ownFood.deleted', { name }));
    close();
  }

  const figureField = (figure, label, unit = t('gramUnit')) => (
    <FormField
      key={figure}
      form={form}
      name={figure}
      label={label}
      unit={unit}
      numeric
      style={styles.figure}
    />
  );
  const caption = (
    <Text variant="small" color="secondary">
      {t(showsKcal ? 'ownFood.caption' : 'ownFood.captionWithoutKcal')}
    </Text>
  );

  return (
    <Sheet title={t(food ? 'ownFood.editTitle' : 'ownFood.new')} caption={caption} edited={edited}>
      <FormField form={form} name="name" label={t('ownFood.name')} />
      <Row align="flex-start">
        {figureField('grams', t('ownFood.grams'))}
        {showsKcal && figureField('kcal', t('quick.kcal'), t('kcal'))}
      </Row>
      <Row align="flex-start">
        {MACROS.map((macro) => figureField(macro, t(`macros.${macro}`)))}
      </Row>
      <ProblemNotice problem={problem} />
      <Stack gap="sm">
        <Button label={t('actions.save')} onPress={save} />
        {food && <Button small kind="quiet" label={t('ownFood.delete')} onPress={remove} />}
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({ figure: { flex: 1 } });
