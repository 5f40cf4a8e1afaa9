export { checkAllowance } from './checkAllowance';
export { AllowanceLine } from './components/AllowanceLine';
export { ManualEntryButton } from './components/ManualEntryButton';
export { membershipCopy } from './copy';
export { useAllowance, useIsScanCovered } from './hooks/useAllowance';
export { membershipRoutes } from './routes';
export { callWithAllowance, membershipStatus, refreshMembership } from './status';
export { startMembershipSync } from './syncMembership';
