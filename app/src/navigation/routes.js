import { accountRoutes, restoringRoutes, signInRoutes } from '@/features/account';
import { bodyRoutes } from '@/features/body';
import { fastingRoutes } from '@/features/fasting';
import { importExportRoutes } from '@/features/importExport';
import { labelRoutes } from '@/features/labels';
import { mealRoutes } from '@/features/meals';
import { membershipRoutes } from '@/features/membership';
import { onboardingRoutes } from '@/features/onboarding';
import { packagedRoutes } from '@/features/packaged';
import { progressRoutes } from '@/features/progress';
import { recipeRoutes } from '@/features/recipes';
import { legalRoutes, settingsRoutes } from '@/features/settings';
import { widgetRoutes } from '@/features/widgets';
import { workoutRoutes } from '@/features/workouts';
import { Tabs } from './Tabs';

/**
 * The screens of each stage, which opens on its first. A route is a function that returns its
 * screen, so that inline requires load the screen only when it is opened.
 */
export const ROUTES_BY_STAGE = {
  signedOut: { ...signInRoutes, ...legalRoutes },
  restoring: restoringRoutes,
  onboarding: { ...onboardingRoutes, ...legalRoutes },
  member: {
    Tabs: () => Tabs,
    ...accountRoutes,
    ...bodyRoutes,
    ...fastingRoutes,
    ...importExportRoutes,
    ...labelRoutes,
    ...legalRoutes,
    ...mealRoutes,
    ...membershipRoutes,
    ...packagedRoutes,
    ...progressRoutes,
    ...recipeRoutes,
    ...settingsRoutes,
    ...widgetRoutes,
    ...workoutRoutes,
  },
};
