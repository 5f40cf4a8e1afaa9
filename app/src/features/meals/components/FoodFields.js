import { MACROS } from '@demilune/core/meals';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field } from '@/shared/components/Field';
import { FormField } from '@/shared/components/FormField';
import { Segmented } from '@/shared/components/Segmented';
import { Row } from '@/shared/components/Stack';
import { useShowsKcal } from '../hooks/useShowsKcal';

const BASES = ['serving', '100g'];

const BasisControl = ({ error, ...choice }) => (
  <Field error={error}>
    <Segmented {...choice} />
  </Field>
);

/** The figures of a form made with core's `ownFoodForm`. `hints` go under the fields that they name. */
export function FoodFields({ form, hints = {} }) {
  const { t } = useTranslation('meals');
  const showsKcal = useShowsKcal();
  const per = useStore(form.store, ({ values }) => values.per);
  const unit = useStore(form.store, ({ values }) => values.unit);

  const field = (name, label, props) => (
    <FormField
      key={name}
      form={form}
      name={name}
      label={label}
      hint={hints[name]}
      unit={t('gramUnit')}
      numeric
      style={styles.figure}
      {...props}
    />
  );
  const serving = field('grams', t('ownFood.grams'), {
    unit,
    placeholder: per === '100g' ? t('ownFood.optional') : undefined,
  });
  const firstRow = [
    per === 'serving' && serving,
    showsKcal && field('kcal', t('quick.kcal'), { unit: t('kcal') }),
  ].filter(Boolean);
  const lastRow = [
    // Beside figures per 100 g, a serving's weight would read as what they are for.
    per === '100g' && serving,
    !showsKcal &&
      field('alcoholPercent', t('ownFood.alcohol'), {
        unit: t('ownFood.byVolume'),
        placeholder: '0',
      }),
  ].filter(Boolean);
  return (
    <>
      <FormField
        form={form}
        name="per"
        as={BasisControl}
        label={t('ownFood.basis')}
        options={BASES.map((value) => ({ value, label: t(`ownFood.per.${value}`, { unit }) }))}
      />
      {firstRow.length > 0 && <Row align="flex-start">{firstRow}</Row>}
      <Row align="flex-start">{MACROS.map((macro) => field(macro, t(`macros.${macro}`)))}</Row>
      {lastRow.length > 0 && <Row align="flex-start">{lastRow}</Row>}
    </>
  );
}

const styles = StyleSheet.create({ figure: { flex: 1 } });
