import { DAY } from '@demilune/core/dates';
import { pendingSince } from '../purchases';
import { useMembership } from './useAllowance';

// A store drops a purchase that nobody approves within a few days, and tells the app nothing.
const PENDING_EXPIRY_MS = 3 * DAY;

export function useIsPurchasePending() {
  const { now, allowance } = useMembership();
  const since = pendingSince.use();
  return since !== null && now < since + PENDING_EXPIRY_MS && !allowance.subscriber;
}
