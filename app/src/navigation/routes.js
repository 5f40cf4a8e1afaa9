import { accountRoutes, restoringRoutes, signInRoutes } from '../features/account/routes';
import { bodyRoutes, bodyTab } from '../features/body/routes';
import { fastingRoutes, fastingTab } from '../features/fasting/routes';
import { labelRoutes } from '../features/labels/routes';
import { mealRoutes } from '../features/meals/routes';
import { membershipRoutes } from '../features/membership/routes';
import { onboardingRoutes } from '../features/onboarding/routes';
import { recipeRoutes, recipesTab } from '../features/recipes/routes';
import { legalRoutes, settingsRoutes } from '../features/settings/routes';
import { widgetRoutes } from '../features/widgets/routes';
import { workoutRoutes, workoutsTab } from '../features/workouts/routes';

// A route is a function that requires its screen, so a screen loads when it is first opened.
export const OTHER_TABS = {
  Fasting: fastingTab,
  Recipes: recipesTab,
  Workouts: workoutsTab,
  Body: bodyTab,
};

/** The screens that exist at each stage. The first of a stage is the one it opens on. */
export const ROUTES_BY_STAGE = {
  signedOut: { ...signInRoutes, ...legalRoutes },
  restoring: restoringRoutes,
  onboarding: { ...onboardingRoutes, ...legalRoutes },
  member: {
    ...accountRoutes,
    ...bodyRoutes,
    ...fastingRoutes,
    ...labelRoutes,
    ...legalRoutes,
    ...mealRoutes,
    ...membershipRoutes,
    ...recipeRoutes,
    ...settingsRoutes,
    ...widgetRoutes,
    ...workoutRoutes,
  },
};
