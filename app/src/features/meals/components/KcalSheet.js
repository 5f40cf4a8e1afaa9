import { quickItem, quickKcalForm, totalsOf } from '@demilune/core/meals';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { FormField } from '@/shared/components/FormField';
import { ProblemNotice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { Text } from '@/shared/components/Text';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useShowsKcal } from '../hooks/useShowsKcal';
import { ItemActions } from './ItemActions';

/** Calories with no food or weight, new or those of `item`. It closes once `onSave(item)` is done. */
export function KcalSheet({ item, onSave, close }) {
  const { t } = useTranslation('meals');
  const showsKcal = useShowsKcal();
  const { form, save, problem, edited } = useSchemaForm({
    schema: quickKcalForm,
    values: { kcal: String(item?.kcal ?? ''), name: item?.name ?? '' },
    async onSave({ kcal, name }) {
      // Any macros that it has keep their share of the energy.
      const macros = item?.kcal > 0 && totalsOf([item], kcal / item.kcal);
      await onSave({ ...quickItem({ kcal, name: name || t('quick.unnamed') }), ...macros });
      close();
    },
  });
  const caption = (
    <Text variant="small" color="secondary">
      {t('quick.caption')}
    </Text>
  );
  return (
    <Sheet title={t('quick.title')} caption={caption} edited={edited}>
      {showsKcal && (
        <FormField
          form={form}
          name="kcal"
          label={t('quick.kcal')}
          unit={t('kcal')}
          numeric
          autoFocus={!item}
          onSubmitEditing={save}
        />
      )}
      <FormField form={form} name="name" label={t('quick.name')} onSubmitEditing={save} />
      <ProblemNotice problem={problem} />
      {item && <ItemActions close={close} />}
      <Button label={t('actions.save')} onPress={save} />
    </Sheet>
  );
}
