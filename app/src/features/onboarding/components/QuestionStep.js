import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { QUESTIONS } from './questions';
import { StepFrame } from './StepFrame';
import { StepHeading } from './StepHeading';

/** What she typed is passed on by Back as well as Next, so that it is there when she returns. */
export function QuestionStep({
  name,
  body,
  schema,
  typed,
  answers,
  today,
  onNext,
  onBack,
  ...frame
}) {
  const { t } = useTranslation('onboarding');
  const { form, save } = useSchemaForm({ schema, values: typed, onSave: onNext });
  const Question = QUESTIONS[name];
  return (
    <StepFrame
      onBack={() => onBack(form.state.values)}
      footer={<Button label={t('actions.continue')} onPress={save} />}
      {...frame}
    >
      <StepHeading name={name} title={t(`${name}.title`)} body={body} />
      <Question form={form} answers={answers} today={today} next={save} />
    </StepFrame>
  );
}
