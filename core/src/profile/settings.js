export const DEFAULT_PROFILE = {
  displayName: '',
  targetWeightKg: null,
  cycleTracking: false,
  avgCycleDays: 28,
  avgPeriodDays: 5,
  waterGoalMl: 2000,
  exclusions: [],
  gentleMode: false,
  maintaining: false,
  hideNumbers: false,
  aiConsent: false,
};

export const DEFAULT_PLAN = {
  type: '14:10',
  eatWindowStart: '10:00',
  lowDays: [1, 4],
  lowDayKcal: 500,
  cycleAdjust: false,
  remindWindowOpens: true,
  remindClosingSoon: true,
  remindWindowCloses: true,
  remindTargetReached: true,
};

const inOrder = (changes) =>
  [...changes].sort((a, b) => a.order - b.order || (a.id > b.id ? 1 : -1));

function fold(changes) {
  const normalDays = new Map(
    changes
      .filter((change) => 'normalDay' in change)
      .map(({ date, normalDay }) => [date, normalDay]),
  );
  return {
    profile: Object.assign({ ...DEFAULT_PROFILE }, ...changes.map((change) => change.profile)),
    plan: Object.assign({ ...DEFAULT_PLAN }, ...changes.map((change) => change.plan)),
    normalDays: [...normalDays.keys()].filter((date) => normalDays.get(date)),
  };
}

/**
 * Her `{ profile, plan, normalDays }` for today and the days ahead. Dates are not looked at:
 * after a flight west, her latest change may carry tomorrow's.
 */
export const currentSettings = (changes) => fold(inOrder(changes));

/** The same for a past day. Days before onboarding take what she gave at onboarding. */
export const settingsOn = (changes, date) =>
  fold(inOrder(changes).filter((change, place) => place === 0 || change.date <= date));

/** Puts a new change after every known one, whatever the phone's clock says. */
export const nextChangeOrder = (changes, now) =>
  Math.max(now, ...changes.map(({ order }) => order + 1));

export const isOnboarded = (profile) =>
  ['heightCm', 'startWeightKg', 'birthYear', 'activity'].every((field) => field in profile);
