import { OnboardingScreen } from './screens/OnboardingScreen';

export const onboardingRoutes = {
  Onboarding: () => OnboardingScreen,
};
