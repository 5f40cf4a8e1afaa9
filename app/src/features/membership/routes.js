import { MembershipScreen } from './screens/MembershipScreen';
import { PaywallScreen } from './screens/PaywallScreen';

export const membershipRoutes = {
  Paywall: () => PaywallScreen,
  Membership: () => MembershipScreen,
};
