import { accountCopy } from './features/account/copy';
import { bodyCopy } from './features/body/copy';
import { cameraCopy } from './features/camera/copy';
import { fastingCopy } from './features/fasting/copy';
import { homeCopy } from './features/home/copy';
import { labelCopy } from './features/labels/copy';
import { mealCopy } from './features/meals/copy';
import { membershipCopy } from './features/membership/copy';
import { onboardingCopy } from './features/onboarding/copy';
import { recipeCopy } from './features/recipes/copy';
import { reminderCopy } from './features/reminders/copy';
import { settingsCopy } from './features/settings/copy';
import { suggestionCopy } from './features/suggestion/copy';
import { widgetCopy } from './features/widgets/copy';
import { workoutCopy } from './features/workouts/copy';

/** The app's words, one i18next namespace a feature. */
export const featureCopy = {
  account: accountCopy,
  body: bodyCopy,
  camera: cameraCopy,
  fasting: fastingCopy,
  home: homeCopy,
  labels: labelCopy,
  meals: mealCopy,
  membership: membershipCopy,
  onboarding: onboardingCopy,
  recipes: recipeCopy,
  reminders: reminderCopy,
  settings: settingsCopy,
  suggestion: suggestionCopy,
  widgets: widgetCopy,
  workouts: workoutCopy,
};
