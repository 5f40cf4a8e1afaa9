import { dateOf, MINUTE } from '@demilune/core/dates';
import { blankAnswers, outcomeOf, schemaOfStep, stepsFor } from '@demilune/core/onboarding';
import { adulthoodOn } from '@demilune/core/profile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmLowWeight } from '@/features/body';
import { useNow } from '@/shared/hooks/useNow';
import { openSheet } from '@/shared/overlays';
import { AgeSheet } from '../components/AgeSheet';
import { BudgetStep } from '../components/BudgetStep';
import { ForAdults } from '../components/ForAdults';
import { QuestionStep } from '../components/QuestionStep';
import { removeDraft, storedDraft, storeDraft } from '../draft';

/** Her log gets nothing until the last step. Until then a draft outlasts a restart, if she is an adult. */
export function OnboardingScreen() {
  const { t } = useTranslation('onboarding');
  const now = useNow(MINUTE);
  const today = dateOf(now);
  const [{ place, typed, answers }, setProgress] = useState(
    () => storedDraft() ?? { place: 0, typed: blankAnswers(), answers: {} },
  );
  const [tooYoung, setTooYoung] = useState(false);
  const steps = stepsFor(answers);
  const name = steps[place];
  const canBeEased = steps.includes('plan') && answers.plan?.type !== '14:10';

  async function checkAge({ birthYear }) {
    const adulthood = adulthoodOn(today, birthYear);
    const isAdult = adulthood === 'unsure' ? await openSheet(AgeSheet) : adulthood === 'adult';
    setTooYoung(isAdult === false);
    if (isAdult === false) removeDraft();
    return isAdult;
  }

  const checkWeight = ({ startWeightKg, heightCm }) => confirmLowWeight(startWeightKg, heightCm);

  function moveTo(progress) {
    setProgress(progress);
    storeDraft(progress);
  }

  async function goNext(answered, nowTyped) {
    const check = { about: checkAge, body: checkWeight }[name];
    const answeredSoFar = { typed: nowTyped, answers: { ...answers, ...answered } };
    if (!check || (await check(answered))) moveTo({ place: place + 1, ...answeredSoFar });
    else setProgress({ place, ...answeredSoFar });
  }

  const goBack = (nowTyped = typed) => moveTo({ place: place - 1, typed: nowTyped, answers });
  const frame = { step: place + 1, steps: steps.length, onBack: goBack };

  if (tooYoung) return <ForAdults onBack={() => setTooYoung(false)} />;
  if (name === 'budget') return <BudgetStep outcome={outcomeOf(answers, now)} {...frame} />;
  return (
    <QuestionStep
      key={name}
      name={name}
      body={t(name === 'cycle' && !canBeEased ? 'cycle.calendarBody' : `${name}.body`)}
      schema={schemaOfStep(name, answers, today)}
      typed={typed}
      answers={answers}
      today={today}
      onNext={goNext}
      {...frame}
    />
  );
}
