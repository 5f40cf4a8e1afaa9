import { aimOf, AIMS, budgetParts, KCAL_FLOOR } from '@demilune/core/profile';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/shared/components/FormField';
import { ListCard } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { OptionCards } from '@/shared/components/OptionCards';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { TargetField } from '@/shared/components/TargetField';
import { useToday } from '@/storage';
import { previewGoals } from '../previewGoals';

/** Her aim, start and target, with the budget that each aim would give as she types. */
export function WeightGoals({ form, schema }) {
  const { t } = useTranslation('settings');
  const stored = useToday(({ profile }) => profile);
  const typed = useStore(form.store, ({ values }) => values);
  // A field that is half typed counts as it is stored.
  const goals = Object.fromEntries(
    Object.entries(schema.shape).map(([name, field]) => [
      name,
      field.catch(stored[name]).parse(typed[name]),
    ]),
  );

  function optionFor(aim) {
    const day = previewGoals({ ...goals, aim });
    const { budget, needKcal, chosenDeficit } = budgetParts(day.profile, day);
    const isHeldAtFloor = needKcal - chosenDeficit < KCAL_FLOOR;
    const details = [
      !stored.hideNumbers && t('goals.budget', { kcal: budget }),
      isHeldAtFloor && t(budget < needKcal ? 'goals.atFloor' : 'goals.overNeed'),
    ];
    return { value: aim, label: t(`goals.${aim}`), detail: details.filter(Boolean).join(' · ') };
  }

  const canLose = aimOf(previewGoals({ ...goals, aim: 'lose' }).profile) === 'lose';
  return (
    <>
      <FormField
        form={form}
        name="startWeightKg"
        numeric
        label={t('goals.start')}
        unit="kg"
        hint={t('goals.startHint')}
      />
      <FormField
        form={form}
        name="targetWeightKg"
        as={TargetField}
        heightCm={stored.heightCm}
        hint={t('goals.targetHint')}
      />
      {canLose ? (
        <FormField
          form={form}
          name="aim"
          as={OptionCards}
          label={t('goals.aim')}
          options={AIMS.map(optionFor)}
        />
      ) : (
        <Notice
          color="friendly"
          text={
            [t('goals.noDeficit'), optionFor('maintain').detail].filter(Boolean).join(': ') + '.'
          }
        />
      )}
      {stored.logNeedKcal !== null && (
        <ListCard>
          <FormField
            form={form}
            name="usesLog"
            as={SwitchRow}
            title={t('goals.usesLog')}
            detail={t('goals.usesLogDetail')}
          />
        </ListCard>
      )}
    </>
  );
}
