import { accountCopy } from '@/features/account';
import { aiCopy } from '@/features/ai';
import { bodyCopy } from '@/features/body';
import { cameraCopy } from '@/features/camera';
import { fastingCopy } from '@/features/fasting';
import { homeCopy } from '@/features/home';
import { importExportCopy } from '@/features/importExport';
import { labelCopy } from '@/features/labels';
import { mealCopy } from '@/features/meals';
import { membershipCopy } from '@/features/membership';
import { onboardingCopy } from '@/features/onboarding';
import { packagedCopy } from '@/features/packaged';
import { progressCopy } from '@/features/progress';
import { recipeCopy } from '@/features/recipes';
import { reminderCopy } from '@/features/reminders';
import { settingsCopy } from '@/features/settings';
import { suggestionCopy } from '@/features/suggestion';
import { widgetCopy } from '@/features/widgets';
import { workoutCopy } from '@/features/workouts';

/** The app's words, one i18next namespace a feature. */
export const featureCopy = {
  account: accountCopy,
  ai: aiCopy,
  body: bodyCopy,
  camera: cameraCopy,
  fasting: fastingCopy,
  home: homeCopy,
  importExport: importExportCopy,
  labels: labelCopy,
  meals: mealCopy,
  membership: membershipCopy,
  onboarding: onboardingCopy,
  packaged: packagedCopy,
  progress: progressCopy,
  recipes: recipeCopy,
  reminders: reminderCopy,
  settings: settingsCopy,
  suggestion: suggestionCopy,
  widgets: widgetCopy,
  workouts: workoutCopy,
};
