// This runs on Node's own runner, since a test under Jest cannot change its time zone.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { widgetCopy } from '@demilune/app/src/features/widgets/copy.js';
import { faceAt, facesFrom, snapshotOf } from '@demilune/app/src/features/widgets/faces.js';
import { clockOf, DAY } from '@demilune/core/dates';
import { describeDay } from '@demilune/core/day';
import { init } from 'i18next';
import { forManyLives } from '../../core/src/testing/lives.js';

await init({ lng: 'en', resources: { en: { widgets: widgetCopy } } });

function assertAgrees(face, { state, startedAt, endsAt, window }) {
  assert.equal(face.state, state);
  if (!face.countdown) return;
  assert.deepEqual(face.countdown, { from: startedAt, to: endsAt });
  assert.equal(face.headline, `until ${clockOf(endsAt)}`);
  if (window && face.note.startsWith('Then eat'))
    assert.ok(face.note.endsWith(clockOf(window.closesAt)));
}

it('the iOS timeline and the Android widget show what the ring does, all week', () => {
  forManyLives((input) => {
    const snapshot = JSON.parse(JSON.stringify(snapshotOf(input)));
    const timeline = facesFrom(snapshot, input.now);
    for (let now = input.now; now < input.now + 7 * DAY;) {
      const { fasting, changesAt } = describeDay({ ...input, now });
      for (const instant of [now, changesAt - 1]) {
        const { face } = timeline.findLast(({ at }) => at <= instant);
        assertAgrees(face, fasting);
        assert.deepEqual(faceAt(snapshot, instant), face);
      }
      now = changesAt;
    }
  });
});

it('a timeline runs forwards, and never ends on a countdown', () => {
  forManyLives((input) => {
    const timeline = facesFrom(snapshotOf(input), input.now);
    timeline.slice(1).forEach(({ at }, before) => assert.ok(at > timeline[before].at));
    assert.ok(['unknown', 'goal_reached', 'off'].includes(timeline.at(-1).face.state));
  });
});
