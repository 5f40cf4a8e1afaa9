import { clockOf } from '@demilune/core/dates';
import { t } from 'i18next';
import { AppState } from 'react-native';
import { FASTING_URL } from '../faces';
import { fastingActivity } from './fastingActivity';
import { layoutProps } from './layoutProps';

// iOS ends an activity after 8 hours and shows it for up to 4 more. expo-widgets then no longer
// lists it, but a handle from before can still dismiss it.
let known = [];

async function dismiss(activity) {
  try {
    await activity.end('immediate');
  } catch (error) {
    const isAlreadyGone = error.code === 'ERR_LIVE_ACTIVITY_NOT_FOUND';
    if (!isAlreadyGone) throw error;
  }
}

async function dismissKnown() {
  await Promise.all(known.map(dismiss));
  known = [];
}

function start(props, goalAt) {
  try {
    known = [fastingActivity.start(props, FASTING_URL, goalAt)];
  } catch (error) {
    const areActivitiesDisabled = error.code === 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';
    if (!areActivitiesDisabled) throw error;
  }
}

/** One that iOS ended may outlast her fast or her session, so it shows only a time of day. */
function activityProps({ color, symbol, countdown }, goalAt) {
  const words = t('widgets:activity', { clock: clockOf(goalAt), returnObjects: true });
  return {
    fasting: layoutProps({
      color,
      symbol,
      ...words.fasting,
      countdown: { ...countdown, to: goalAt },
    }),
    reached: layoutProps({ color, symbol: 'check', ...words.reached }),
  };
}

/** Keeps one Live Activity up while `timeline` begins with a fast, and none otherwise. */
export async function showLiveActivity(timeline) {
  const running = fastingActivity.getInstances();
  if (running.length > 0) known = running;
  const [{ face }] = timeline;
  if (face.state !== 'fasting') return dismissKnown();

  // Going stale is the one change that an activity makes by itself, so it counts to the goal that
  // the fast will end with, which an eased day may bring forward at midnight.
  const goalAt = timeline.find((entry) => entry.face.state !== 'fasting').at;
  const props = activityProps(face, goalAt);
  if (running.length > 0) {
    await Promise.all(running.map((activity) => activity.update(props, new Date(goalAt))));
  } else if (AppState.currentState === 'active') {
    // Only an app in front may start one.
    await dismissKnown();
    start(props, new Date(goalAt));
  }
}
