import { useTranslation } from 'react-i18next';
import { PlanPicker } from '@/features/fasting';
import { ActivityChoice } from '@/shared/components/ActivityChoice';
import { Chip } from '@/shared/components/Chip';
import { DateField } from '@/shared/components/DateField';
import { Field } from '@/shared/components/Field';
import { FormField } from '@/shared/components/FormField';
import { ListCard } from '@/shared/components/ListRow';
import { OptionCards } from '@/shared/components/OptionCards';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { TargetField } from '@/shared/components/TargetField';
import { Highlights } from './Highlights';

function About({ form, next }) {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <FormField
        form={form}
        name="birthYear"
        label={t('fields.birthYear')}
        hint={t('about.why')}
        inputMode="numeric"
        onSubmitEditing={next}
      />
      <Highlights />
    </>
  );
}

function Body({ form, next }) {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <FormField form={form} name="heightCm" numeric label={t('fields.height')} unit="cm" />
      <FormField
        form={form}
        name="startWeightKg"
        numeric
        label={t('body.weight')}
        unit="kg"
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
  function stay() {
    form.setFieldValue('askedToStay', true);
    form.setFieldValue('targetWeightKg', String(kg));
  }
  return (
    <FormField
      form={form}
      name="targetWeightKg"
      as={TargetField}
      heightCm={heightCm}
      onSubmitEditing={next}
    >
      <Chip label={t('goal.stay', { kg })} onPress={stay} />
    </FormField>
  );
}

const Activity = ({ form }) => <FormField form={form} name="activity" as={ActivityChoice} />;

const Plan = ({ form }) => <FormField form={form} name="plan" as={PlanPicker} />;

function Cycle({ form }) {
  const { t } = useTranslation('onboarding');
  return (
    <form.Subscribe selector={({ values }) => values}>
      {({ cycleTracking, knowsLastStart }) => (
        <>
          <ListCard>
            <FormField
              form={form}
              name="cycleTracking"
              as={SwitchRow}
              title={t('fields.tracking')}
            />
            {cycleTracking && (
              <FormField
                form={form}
                name="knowsLastStart"
                as={SwitchRow}
                title={t('cycle.knowsLastStart')}
              />
            )}
          </ListCard>
          {cycleTracking && knowsLastStart && (
            <FormField form={form} name="lastStart" as={DateField} label={t('cycle.lastStart')} />
          )}
          {cycleTracking && (
            <FormField
              form={form}
              name="avgCycleDays"
              numeric
              label={t('fields.cycleDays')}
              unit={t('fields.days')}
            />
          )}
        </>
      )}
    </form.Subscribe>
  );
}

export const QUESTIONS = {
  about: About,
  body: Body,
  care: Care,
  goal: Goal,
  activity: Activity,
  plan: Plan,
  cycle: Cycle,
};
