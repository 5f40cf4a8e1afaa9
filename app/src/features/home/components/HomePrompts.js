import { SessionNotice } from '@/features/account';
import { AiAnswersCard } from '@/features/ai';
import { MaintenancePrompt, PeriodPrompt } from '@/features/body';
import { FastingPrompts, useEasierTodayActions } from '@/features/fasting';
import { ImportOffer } from '@/features/importExport';
import { BigDayPrompt, WeekReviewPrompt } from '@/features/progress';
import { SyncPrompt } from './SyncPrompt';
import { WelcomeBackPrompt } from './WelcomeBackPrompt';

/** Home shows one prompt at a time: the first of these that has something to say. */
export const PROMPT_ORDER = [
  // Her records are at stake, or she is waiting for it.
  'sessionExpired',
  'sync',
  'aiAnswers',
  'welcomeBack',
  // The answer changes the ring or the budget.
  'forgottenFast',
  'fastOnDayOff',
  'periodAbsent',
  'periodMissed',
  'period',
  'maintenance',
  // Of use for a few hours only.
  'importOffer',
  'lateWindow',
  'missedStart',
  'fastBetweenMeals',
  // These can wait.
  'periodEnd',
  'unendedFast',
  'bigDay',
  'weekReview',
  'olderAiAnswers',
];

const PeriodPromptWithEasing = () => <PeriodPrompt dueActions={useEasierTodayActions()} />;

/** Every prompt but the two that the fasting card holds. */
export function HomePrompts() {
  return (
    <>
      <SessionNotice />
      <SyncPrompt />
      <AiAnswersCard />
      <WelcomeBackPrompt />
      <FastingPrompts />
      <PeriodPromptWithEasing />
      <MaintenancePrompt />
      <ImportOffer />
      <BigDayPrompt />
      <WeekReviewPrompt />
    </>
  );
}
