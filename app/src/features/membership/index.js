export const useMembershipUpkeep = () => {};
