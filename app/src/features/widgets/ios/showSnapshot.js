import { AppState } from 'react-native';
import { palettes, withAlpha } from '@/shared/theme';
import { faceAt, faceOf, facesFrom, FASTING_URL } from '../faces';
import { fastingActivity } from './fastingActivity';
import { fastingWidget } from './fastingWidget';

const SF_SYMBOLS = {
  moon: 'moon',
  check: 'checkmark',
  sun: 'sun.max',
  sunset: 'sunset',
  leaf: 'leaf',
};

function inksOf(palette, role) {
  const { card, text, secondary, [role]: tint } = palette;
  return { card, text, secondary, tint, glow: [withAlpha(tint, 0.18), withAlpha(tint, 0)] };
}

// The layouts run apart from the app, so all that they need comes to them as props.
const propsOf = (face) => ({
  face,
  url: FASTING_URL,
  symbol: SF_SYMBOLS[face.symbol],
  light: inksOf(palettes.light, face.color),
  dark: inksOf(palettes.dark, face.color),
});

let facesOnShow;

// iOS rations a widget's reloads, so one is spent only on a timeline that differs.
function showTimeline(snapshot) {
  const timeline = facesFrom(snapshot, Date.now());
  const faces = JSON.stringify(timeline.map(({ face }) => face));
  if (faces === facesOnShow) return;
  fastingWidget.updateTimeline(
    timeline.map(({ at, face }) => ({ date: new Date(at), props: propsOf(face) })),
  );
  facesOnShow = faces;
}

function startActivity(props, goalAt) {
  try {
    fastingActivity.start(props, FASTING_URL, goalAt);
  } catch (error) {
    const sheTurnedThemOff = error.code === 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';
    if (!sheTurnedThemOff) throw error;
  }
}

async function showActivity(face) {
  const running = fastingActivity.getInstances();
  if (face.state !== 'fasting') {
    await Promise.all(running.map((activity) => activity.end('immediate')));
    return;
  }
  const reached = faceOf({ state: 'goal_reached' });
  const props = { fasting: propsOf(face), reached: propsOf(reached) };
  // Going stale is the one change that an activity makes by itself, so that marks the goal.
  const goalAt = new Date(face.countdown.to);
  await Promise.all(running.map((activity) => activity.update(props, goalAt)));
  // iOS ends an activity after 8 hours, and lets only an app in front start the next.
  if (running.length === 0 && AppState.currentState === 'active') startActivity(props, goalAt);
}

export async function showSnapshot(snapshot) {
  showTimeline(snapshot);
  await showActivity(faceAt(snapshot, Date.now()));
}
