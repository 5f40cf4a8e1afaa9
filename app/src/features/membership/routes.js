export const membershipRoutes = {
  Paywall: () => require('./screens/PaywallScreen').PaywallScreen,
  Membership: () => require('./screens/MembershipScreen').MembershipScreen,
};
