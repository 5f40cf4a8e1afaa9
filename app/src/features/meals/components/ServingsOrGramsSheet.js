import { servingsOrGramsForm } from '@demilune/core/meals';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { FormField } from '@/shared/components/FormField';
import { Segmented } from '@/shared/components/Segmented';
import { Sheet } from '@/shared/components/Sheet';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';

/** Asks how much she had, in servings too if one weighs `servingGrams`, and closes with the grams. */
export function ServingsOrGramsSheet({ servingGrams, unit = 'g', close }) {
  const { t } = useTranslation('meals');
  const { form, save } = useSchemaForm({
    schema: servingsOrGramsForm(servingGrams),
    values: { unit: 'grams', amount: '' },
    onSave: (grams) => close(grams),
  });
  const typed = useStore(form.store, ({ values }) => values);
  const options = [
    { value: 'grams', label: t(`howMuch.units.${unit}`) },
    { value: 'servings', label: t('howMuch.units.servings') },
  ];
  return (
    <Sheet title={t('howMuch.title')} edited={typed.amount !== ''}>
      {servingGrams && (
        <FormField
          form={form}
          name="unit"
          as={Segmented}
          label={t('howMuch.countedIn')}
          options={options}
        />
      )}
      <FormField
        form={form}
        name="amount"
        label={t('howMuch.amount')}
        unit={typed.unit === 'grams' ? unit : undefined}
        hint={servingGrams && t('howMuch.oneServing', { grams: servingGrams, unit })}
        numeric
        autoFocus
        onSubmitEditing={save}
      />
      <Button label={t('actions.done')} onPress={save} />
    </Sheet>
  );
}
