import { DINNER_ENDS, isGentleFor, keepingDinner, planClosingAt } from '@demilune/core/onboarding';
import { useTranslation } from 'react-i18next';
import { PlanPicker } from '@/features/fasting';
import { ActivityChoice } from '@/shared/components/ActivityChoice';
import { Chip, ChipChoice } from '@/shared/components/Chip';
import { Field } from '@/shared/components/Field';
import { FormField } from '@/shared/components/FormField';
import { ListCard } from '@/shared/components/ListRow';
import { OptionCards } from '@/shared/components/OptionCards';
import {
  ExclusionsField,
  HeightField,
  NameField,
  WeightField,
} from '@/shared/components/profileFields';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { TargetField } from '@/shared/components/TargetField';
import { LastPeriodField } from './LastPeriodField';
import { PrivacyLink } from './PrivacyLink';

function About({ form, next }) {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <FormField form={form} name="displayName" as={NameField} />
      <FormField
        form={form}
        name="birthYear"
        label={t('fields.birthYear')}
        hint={t('about.why')}
        inputMode="numeric"
        onSubmitEditing={next}
      />
      <PrivacyLink />
    </>
  );
}

function Body({ form, next }) {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <FormField form={form} name="heightCm" as={HeightField} />
      <FormField
        form={form}
        name="startWeightKg"
        as={WeightField}
        label={t('body.weight')}
        hint={t('body.roughly')}
        onSubmitEditing={next}
      />
    </>
  );
}

function CareChoice({ error, ...choice }) {
  const { t } = useTranslation('onboarding');
  const options = [
    { value: 'yes', label: t('care.yes'), detail: t('care.yesDetail') },
    { value: 'no', label: t('care.no') },
    { value: 'skip', label: t('care.skip') },
  ];
  return (
    <Field hint={t('care.privacy')} error={error}>
      <OptionCards label={t('care.title')} options={options} {...choice} />
    </Field>
  );
}

const Care = ({ form }) => <FormField form={form} name="needsCare" as={CareChoice} />;

function Goal({ form, answers: { heightCm, startWeightKg: kg }, next }) {
  const { t } = useTranslation('onboarding');
  const stay = () => form.setFieldValue('targetWeightKg', String(kg));
  return (
    <FormField
      form={form}
      name="targetWeightKg"
      as={TargetField}
      heightCm={heightCm}
      restingAt={kg}
      onSubmitEditing={next}
    >
      <Chip label={t('goal.stay', { kg })} onPress={stay} />
    </FormField>
  );
}

const Activity = ({ form }) => <FormField form={form} name="activity" as={ActivityChoice} />;

function DinnerChoice({ value, onChange, onChosen }) {
  const { t } = useTranslation('onboarding');
  const options = DINNER_ENDS.map((clock) => ({ value: clock, label: clock }));
  function choose(clock) {
    onChange(clock);
    onChosen(clock);
  }
  return (
    <Field label={t('food.dinner')} hint={t('food.dinnerHint')}>
      <ChipChoice label={t('food.dinner')} options={options} value={value} onChange={choose} />
    </Field>
  );
}

function Food({ form, answers }) {
  const { t } = useTranslation('onboarding');
  const moveWindow = (clock) => form.setFieldValue('plan', (plan) => planClosingAt(plan, clock));
  return (
    <>
      {!isGentleFor(answers) && (
        <FormField form={form} name="dinnerEnds" as={DinnerChoice} onChosen={moveWindow} />
      )}
      <FormField form={form} name="exclusions" as={ExclusionsField} label={t('food.exclusions')} />
    </>
  );
}

const PlanChoice = ({ value, onChange }) => (
  <PlanPicker value={value} onChange={(edited) => onChange(keepingDinner(value, edited))} />
);

const Plan = ({ form }) => <FormField form={form} name="plan" as={PlanChoice} />;

function Cycle({ form, today }) {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <ListCard>
        <FormField form={form} name="cycleTracking" as={SwitchRow} title={t('fields.tracking')} />
      </ListCard>
      <form.Subscribe selector={({ values }) => values.cycleTracking}>
        {(cycleTracking) =>
          cycleTracking && (
            <>
              <FormField form={form} name="lastStart" as={LastPeriodField} today={today} />
              <FormField
                form={form}
                name="avgCycleDays"
                numeric
                label={t('fields.cycleDays')}
                unit={t('fields.days')}
              />
            </>
          )
        }
      </form.Subscribe>
    </>
  );
}

export const QUESTIONS = {
  about: About,
  body: Body,
  care: Care,
  goal: Goal,
  activity: Activity,
  food: Food,
  plan: Plan,
  cycle: Cycle,
};
