export const onboardingRoutes = {
  Onboarding: () => require('./screens/OnboardingScreen').OnboardingScreen,
};
