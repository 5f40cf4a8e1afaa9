import { changedFields, EXCLUSIONS } from '../records/index.js';

export const PROFILE_DEFAULTS = {
  displayName: '',
  targetWeightKg: null,
  cycleTracking: false,
  avgCycleDays: 28,
  avgPeriodDays: 5,
  waterGoalMl: 2000,
  exclusions: [],
  gentleMode: false,
  maintaining: false,
  halfDeficit: false,
  logNeedKcal: null,
  logNeedDate: null,
  proteinGoalG: null,
  showArrival: false,
  hideNumbers: false,
  aiConsent: false,
  aiProvider: null,
};

export const DEFAULT_PLAN = {
  type: '14:10',
  eatWindowStart: '10:00',
  weekendWindowStart: null,
  lowDays: [1, 4],
  lowDayKcal: 500,
  cycleAdjust: false,
  remindWindowOpens: true,
  remindClosingSoon: true,
  remindWindowCloses: true,
  remindTargetReached: true,
  remindWeighIn: false,
  weighInClock: '07:30',
  weighInDays: [0, 1, 2, 3, 4, 5, 6],
  remindWater: false,
  remindLogMeal: false,
};

const inOrder = (changes) =>
  [...changes].sort((a, b) => a.order - b.order || (a.id > b.id ? 1 : -1));

function fold(changes) {
  const [profile, plan, exceptions] = [{ ...PROFILE_DEFAULTS }, { ...DEFAULT_PLAN }, {}];
  const addException = ({ date, ...fields }) => Object.assign((exceptions[date] ??= {}), fields);
  for (const change of changes) {
    Object.assign(profile, change.profile);
    Object.assign(plan, change.plan);
    if (change.exclusions) {
      const before = profile.exclusions;
      profile.exclusions = EXCLUSIONS.filter(
        (food) => change.exclusions[food] ?? before.includes(food),
      );
    }
    if (change.exception) addException(change.exception);
    if ('normalDay' in change) addException({ date: change.date, normalDay: change.normalDay });
  }
  return { profile, plan, exceptions };
}

/**
 * Her `{ profile, plan, exceptions }` for today and the days ahead, with `exceptions` by date.
 * A change's own date is not looked at: after a flight west, her latest may carry tomorrow's.
 */
export const currentSettings = (changes) => fold(inOrder(changes));

/** The same for a past day. Days before onboarding take what she gave at onboarding. */
export function settingsOn(changes, date) {
  const known = inOrder(changes).map((change, place) =>
    place === 0 || change.date <= date ? change : { exception: change.exception },
  );
  return fold(known);
}

function ticksBetween(before, after) {
  const ticked = EXCLUSIONS.filter((food) => before.includes(food) !== after.includes(food));
  return Object.fromEntries(ticked.map((food) => [food, after.includes(food)]));
}

/**
 * The fields of the change that saves `{ profile, plan, exception }`. It leaves out what is as it
 * was in `opened`, the `{ profile, plan }` that her editor started from.
 */
export function changeOf({ profile = {}, plan = {}, ...rest }, opened) {
  const { exclusions, ...changed } = changedFields(opened.profile ?? {}, profile);
  const parts = {
    profile: changed,
    plan: changedFields(opened.plan ?? {}, plan),
    exclusions: exclusions ? ticksBetween(opened.profile.exclusions, exclusions) : {},
  };
  const filled = Object.entries(parts).filter(([, part]) => Object.keys(part).length > 0);
  return { ...rest, ...Object.fromEntries(filled) };
}

/** Puts a new change after every known one, whatever the phone's clock says. */
export const nextChangeOrder = (changes, now) =>
  Math.max(now, ...changes.map(({ order }) => order + 1));

export const isOnboarded = (profile) =>
  ['heightCm', 'startWeightKg', 'birthYear', 'activity'].every((field) => field in profile);
