import { RANGES, readNumber } from '@demilune/core/input';
import { amountForm, asConfirmed, isOwnItem, loggableGrams, scaleItem } from '@demilune/core/meals';
import { isEstimate, portionInWords, portionsOf, steppedGrams } from '@demilune/core/meals/entry';
import { useStore } from '@tanstack/react-form';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/shared/components/Button';
import { ChipChoice } from '@/shared/components/Chip';
import { FormField } from '@/shared/components/FormField';
import { IconButton } from '@/shared/components/IconButton';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { space } from '@/shared/theme';
import { useOwnFoods } from '../hooks/useOwnFoods';
import { ItemActions } from './ItemActions';
import { Nutrients } from './Nutrients';

/** How much of an item she had, in grams or in household portions. */
export function AmountSheet({ item, onSave, close }) {
  const { t } = useTranslation('meals');
  const ownFood = useOwnFoods(isOwnItem(item)).records.find(({ id }) => id === item.foodId);
  const firstGrams = (ownFood ?? item.basis ?? item).grams;
  const portions = useMemo(() => {
    const known = portionsOf(item);
    return known.length > 0 ? known : [{ label: t('amount.first'), grams: firstGrams }];
  }, [item, firstGrams, t]);
  const [portion, setPortion] = useState(item.portion);
  const { form, save, edited } = useSchemaForm({
    schema: amountForm,
    values: { grams: String(item.grams) },
    onSave({ grams }) {
      onSave({
        ...asConfirmed(scaleItem(item, loggableGrams(grams))),
        ...(portion && { portion }),
      });
      close();
    },
  });
  const typed = useStore(form.store, ({ values }) => values.grams);
  const grams = readNumber(typed, RANGES.grams).value ?? item.grams;

  const setGrams = (next) => form.setFieldValue('grams', String(loggableGrams(next)));
  const stepper = (icon, label, direction) => (
    <IconButton
      repeatable
      icon={icon}
      label={label}
      onPress={() => setGrams(steppedGrams(grams, direction, portion))}
      style={styles.stepper}
    />
  );

  return (
    <Sheet title={item.name} caption={<Nutrients item={scaleItem(item, grams)} />} edited={edited}>
      <Row align="flex-start">
        {stepper(Minus, t('amount.less'), -1)}
        <FormField
          form={form}
          name="grams"
          label={t('amount.grams')}
          labelHidden
          numeric
          unit={t('gramUnit')}
          hint={portionInWords({ grams, portion })}
          onSubmitEditing={save}
          style={styles.field}
        />
        {stepper(Plus, t('amount.more'), 1)}
      </Row>
      <ChipChoice
        label={t('amount.portions')}
        options={portions.map((each, at) => ({
          value: at,
          label: t('amount.portion', {
            label: portionInWords({ grams: each.grams, portion: each }),
            grams: each.grams,
          }),
        }))}
        value={portions.indexOf(portion)}
        onChange={(at) => {
          setPortion(portions[at]);
          setGrams(portions[at].grams);
        }}
      />
      {isEstimate(item) && (
        <Text variant="small" color="secondary">
          {t('amount.estimate')}
        </Text>
      )}
      {ownFood?.isWeighedRaw && <Notice text={t('amount.weighedRaw')} />}
      <ItemActions close={close} />
      <Button label={t('actions.done')} onPress={save} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 }, stepper: { marginTop: space.xs } });
