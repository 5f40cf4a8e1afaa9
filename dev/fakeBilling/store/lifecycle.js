// How a subscription changes in the test store. Each function gives the fields that change.
import { randomUUID } from 'node:crypto';
import { DAY } from '@demilune/core/dates';
import dayjs from 'dayjs';
import { STAND_INS_URL } from '../../addresses.js';

// The App Store's longest grace for a weekly plan.
const GRACE = 6 * DAY;

const paidFrom = (start, plan) => ({
  plan,
  nextPlan: null,
  state: 'renewing',
  paidUntil: dayjs(start).add(1, plan).valueOf(),
  graceUntil: null,
  refundedAt: null,
});

export const bought = (shopper, plan, now) => ({
  id: randomUUID(),
  manageUrl: `${STAND_INS_URL}/store/phones/${encodeURIComponent(shopper)}/manage`,
  acknowledged: false,
  ...paidFrom(now, plan),
});

// Those that a real store sends at the end of a period bring that end forward to now.
export const CHANGES = {
  renew: ({ plan, nextPlan, paidUntil }, now) =>
    paidFrom(Math.max(paidUntil, now), nextPlan ?? plan),
  cancel: ({ state }) => state === 'renewing' && { state: 'cancelled' },
  resume: ({ state }) => state === 'cancelled' && { state: 'renewing' },
  changePlan: ({ plan, nextPlan }) => ({
    nextPlan: nextPlan ? null : { week: 'month', month: 'week' }[plan],
  }),
  grace: (_, now) => ({ state: 'grace', paidUntil: now, graceUntil: now + GRACE }),
  hold: (_, now) => ({ state: 'onHold', paidUntil: now }),
  pause: (_, now) => ({ state: 'paused', paidUntil: now }),
  expire: (_, now) => ({ state: 'expired', paidUntil: now }),
  refund: (_, now) => ({ state: 'refunded', refundedAt: now }),
};
