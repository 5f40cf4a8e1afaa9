// This runs on Node's own runner, since a test under Jest cannot change its time zone.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { widgetCopy } from '@demilune/app/src/features/widgets/copy.js';
import { faceAt, facesFrom, snapshotOf } from '@demilune/app/src/features/widgets/faces.js';
import { clockOf, DAY, stampOf } from '@demilune/core/dates';
import { describeDay } from '@demilune/core/day';
import { aFast } from '@demilune/core/testing';
import fc from 'fast-check';
import { init } from 'i18next';
import { forManyLives } from '../../core/src/testing/lives.js';

await init({ lng: 'en', resources: { en: { widgets: widgetCopy } } });

const SPECIAL_CASES = {
  left_open: 'goal_reached',
  fast_ended: 'window_closed',
  before_day_off: 'window_closed',
  day_off: 'normal_day',
};

function assertAgrees(face, { dayOff, fasting: { state, startedAt, endsAt, window, eatsAt } }) {
  assert.equal(SPECIAL_CASES[face.state] ?? face.state, state);
  assert.equal(face.state === 'day_off', dayOff && state === 'normal_day');
  if (face.state === 'fast_ended') assert.equal(eatsAt, null);
  if (['fasting', 'window_closed'].includes(face.state)) assert.equal(face.countdown.to, eatsAt);
  if (!face.countdown) return;
  assert.deepEqual(face.countdown, { from: startedAt, to: endsAt });
  assert.equal(face.headline, `until ${clockOf(endsAt)}`);
  if (face.note.startsWith('Then eat'))
    assert.equal(face.note, `Then eat ${clockOf(eatsAt)} – ${clockOf(window.closesAt)}`);
}

const withFastEnded = (input) => ({
  ...input,
  fasts: input.fasts.map(({ start }) => aFast(start, stampOf(input.now))),
});

it('the iOS timeline and the Android widget show what the ring does, all week', () => {
  forManyLives((life, hasEnded) => {
    const input = hasEnded ? withFastEnded(life) : life;
    const snapshot = JSON.parse(JSON.stringify(snapshotOf(input)));
    const timeline = facesFrom(snapshot, input.now);
    for (let now = input.now; now < input.now + 7 * DAY;) {
      const day = describeDay({ ...input, now });
      for (const instant of [now, day.changesAt - 1]) {
        const { face } = timeline.findLast(({ at }) => at <= instant);
        assertAgrees(face, day);
        assert.deepEqual(faceAt(snapshot, instant), face);
      }
      now = day.changesAt;
    }
  }, fc.boolean());
});

it('a timeline runs forwards, and ends on a face that time cannot make untrue', () => {
  forManyLives((input) => {
    const timeline = facesFrom(snapshotOf(input), input.now);
    timeline.slice(1).forEach(({ at }, before) => assert.ok(at > timeline[before].at));
    assert.ok(['unknown', 'left_open', 'off'].includes(timeline.at(-1).face.state));
  });
});
