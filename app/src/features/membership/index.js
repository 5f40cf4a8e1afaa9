export { askToUseAi } from './askToUseAi';
export { useAllowance } from './hooks/useAllowance';
export { callAi } from './standing';

export const useMembershipUpkeep = () => {};
