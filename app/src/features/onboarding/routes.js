export const onboardingRoutes = { Onboarding: () => require('react-native').View };
