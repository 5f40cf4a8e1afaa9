import { dateOf } from '@demilune/core/dates';
import { blankAnswers, outcomeOf, schemaOfStep, stepsFor } from '@demilune/core/onboarding';
import { adulthoodOn } from '@demilune/core/profile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmLowWeight } from '@/features/body';
import { openSheet } from '@/shared/overlays';
import { AgeSheet } from '../components/AgeSheet';
import { BudgetStep } from '../components/BudgetStep';
import { ForAdults } from '../components/ForAdults';
import { QuestionStep } from '../components/QuestionStep';

/** Her answers stay in memory until the last step, so leaving early stores nothing. */
export function OnboardingScreen() {
  const { t } = useTranslation('onboarding');
  const [now] = useState(Date.now);
  const today = dateOf(now);
  const [{ place, typed, answers }, setProgress] = useState({
    place: 0,
    typed: blankAnswers(),
    answers: {},
  });
  const [tooYoung, setTooYoung] = useState(false);
  const steps = stepsFor(answers);
  const name = steps[place];
  const canBeEased = steps.includes('plan') && answers.plan?.type !== '14:10';

  async function checkAge({ birthYear }) {
    const adulthood = adulthoodOn(today, birthYear);
    const isAdult = adulthood === 'unsure' ? await openSheet(AgeSheet) : adulthood === 'adult';
    setTooYoung(isAdult === false);
    return isAdult;
  }

  const checkWeight = ({ startWeightKg, heightCm }) => confirmLowWeight(startWeightKg, heightCm);

  async function goNext(answered, nowTyped) {
    const check = { about: checkAge, body: checkWeight }[name];
    const canContinue = !check || (await check(answered));
    setProgress({
      place: canContinue ? place + 1 : place,
      typed: nowTyped,
      answers: { ...answers, ...answered },
    });
  }

  const goBack = (nowTyped = typed) => setProgress({ place: place - 1, typed: nowTyped, answers });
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
