export { askToUseAi } from './askToUseAi';
export { useAllowance } from './hooks/useAllowance';
export { useMembershipUpkeep } from './hooks/useMembershipUpkeep';
export { callAi } from './standing';
