import { servingsOrGramsForm } from '@demilune/core/meals';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { FormField } from '@/shared/components/FormField';
import { Segmented } from '@/shared/components/Segmented';
import { Sheet } from '@/shared/components/Sheet';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';

/**
 * Asks how much she had, and closes with the grams. It offers servings if one weighs `servingGrams`,
 * and `servingsOnly` for a dish whose weight on the plate is unknown.
 */
export function ServingsOrGramsSheet({ servingGrams, servingsOnly, unit = 'g', close }) {
  const { t } = useTranslation('meals');
  const { form, save } = useSchemaForm({
    schema: servingsOrGramsForm(servingGrams),
    values: { unit: servingsOnly ? 'servings' : 'grams', amount: '' },
    onSave: (grams) => close(grams),
  });
  const typed = useStore(form.store, ({ values }) => values);
  const offersBoth = Boolean(servingGrams) && !servingsOnly;
  const options = [
    { value: 'grams', label: t(`howMuch.units.${unit}`) },
    { value: 'servings', label: t('howMuch.units.servings') },
  ];
  return (
    <Sheet title={t('howMuch.title')} edited={typed.amount !== ''}>
      {offersBoth && (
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
        label={t(servingsOnly ? 'howMuch.units.servings' : 'howMuch.amount')}
        unit={typed.unit === 'grams' ? unit : undefined}
        hint={offersBoth && t('howMuch.oneServing', { grams: servingGrams, unit })}
        numeric
        autoFocus
        onSubmitEditing={save}
      />
      <Button label={t('actions.done')} onPress={save} />
    </Sheet>
  );
}
