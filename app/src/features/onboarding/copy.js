export const onboardingCopy = {};
