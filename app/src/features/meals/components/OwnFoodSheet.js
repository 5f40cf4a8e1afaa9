import { MACROS, ownFoodForm } from '@demilune/core/meals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { newId } from '../../../services/ids';
import { Button } from '../../../shared/components/Button';
import { FormField } from '../../../shared/components/FormField';
import { ProblemNotice } from '../../../shared/components/Notice';
import { Sheet } from '../../../shared/components/Sheet';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { removeWithUndo } from '../../../shared/overlays';
import { log } from '../../../storage';

const FIGURES = ['grams', 'kcal', ...MACROS];

/** Edits her `food`, or makes a new one called `name`. It closes with the stored record. */
export function OwnFoodSheet({ food, name = food.name, close }) {
  const { t } = useTranslation('meals');
  const [id] = useState(newId);
  const { form, save, problem, edited } = useSchemaForm({
    schema: ownFoodForm,
    values: {
      name,
      ...Object.fromEntries(FIGURES.map((figure) => [figure, String(food?.[figure] ?? '')])),
    },
    onSave: async (fields) =>
      close(
        await (food
          ? log.update('ownFoods', food, fields)
          : log.add('ownFoods', { id, ...fields })),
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
      {t('ownFood.caption')}
    </Text>
  );

  return (
    <Sheet title={t(food ? 'ownFood.editTitle' : 'ownFood.new')} caption={caption} edited={edited}>
      <FormField form={form} name="name" label={t('ownFood.name')} />
      <Row align="flex-start">
        {figureField('grams', t('ownFood.grams'))}
        {figureField('kcal', t('quick.kcal'), t('kcal'))}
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
