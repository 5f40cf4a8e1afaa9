export { askToUseAi } from './askToUseAi';
export { AllowanceLine } from './components/AllowanceLine';
export { membershipCopy } from './copy';
export { useAllowance } from './hooks/useAllowance';
export { membershipRoutes } from './routes';
export { callAi, refreshStanding } from './standing';
export { startMembershipSync } from './syncMembership';
