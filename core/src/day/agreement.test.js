import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { atClock, clockOf, DAY, HOUR, MINUTE, weekdayOf } from '../dates/index.js';
import { comingDays, fastingSnapshot, stateAt, widgetStateOf } from '../fasting/index.js';
import { currentSettings } from '../profile/index.js';
import { plannedReminders } from '../reminders/index.js';
import { aChange } from '../testing/index.js';
import { forManyLives } from '../testing/lives.js';
import { describeDay, describePastDay } from './index.js';

const WEEK = 7 * DAY;
const STATE_ANNOUNCED = {
  targetReached: 'goal_reached',
  windowOpens: 'eating',
  closingSoon: 'closing_soon',
  windowCloses: 'window_closed',
};

const dayAt = (input, now) => describeDay({ ...input, now });

function stretchesOfWeek(input) {
  const stretches = [];
  for (let from = input.now; from < input.now + WEEK; from = stretches.at(-1).day.changesAt) {
    const day = dayAt(input, from);
    assert.ok(day.changesAt > from);
    stretches.push({ from, day });
  }
  return stretches;
}

it('the day holds until changesAt, and the widgets show the same all week', () => {
  forManyLives(
    (input, share) => {
      const snapshot = JSON.parse(JSON.stringify(fastingSnapshot(input)));
      for (const { from, day } of stretchesOfWeek(input)) {
        const last = day.changesAt - 1;
        for (const instant of [from, Math.round(from + (last - from) * share), last]) {
          assert.deepEqual(dayAt(input, instant), day);
          assert.deepEqual(stateAt(snapshot, instant), widgetStateOf(day));
        }
        assert.ok((day.fasting.startedAt ?? from) <= from);
        assert.ok((day.fasting.endsAt ?? Infinity) > last);
      }
    },
    fc.integer({ min: 1, max: 99 }).map((percent) => percent / 100),
  );
});

it('every reminder announces what begins in its minute, and none interrupts a fast', () => {
  forManyLives((input) => {
    const reminders = plannedReminders(input);
    assert.ok(reminders.length <= 60);
    assert.equal(new Set(reminders.map(({ id }) => id)).size, reminders.length);
    reminders.forEach(({ at, kinds }, index) => {
      assert.ok(at > (reminders[index - 1]?.at ?? input.now));
      assert.notEqual(dayAt(input, at).fasting.state, 'fasting');
      for (const kind of kinds) {
        const subject = kind === 'targetReached' ? input : { ...input, fasts: [] };
        assert.equal(dayAt(subject, at).fasting.state, STATE_ANNOUNCED[kind]);
        assert.notEqual(dayAt(subject, at - MINUTE).fasting.state, STATE_ANNOUNCED[kind]);
      }
    });
  });
});

it('every turn of the ring has its reminder', () => {
  forManyLives((input) => {
    const reminded = new Set(plannedReminders(input).map(({ at }) => at));
    const stretches = stretchesOfWeek(input);
    stretches.slice(1).forEach(({ from, day: { fasting } }, index) => {
      const before = stretches[index].day.fasting.state;
      // A day off ends at midnight without a word.
      const turned = fasting.state !== before && before !== 'normal_day';
      if (turned && Object.values(STATE_ANNOUNCED).includes(fasting.state))
        assert.ok(reminded.has(from));
    });
  });
});

it('a day is the same foreseen, lived and looked back on', () => {
  forManyLives((input) => {
    for (const { window, ...foreseen } of comingDays(input, 14)) {
      const lived = dayAt(input, atClock(foreseen.date, '12:00'));
      const periodRanOn = lived.cycle.phase === 'period' && lived.cycle.prompt === 'periodEnded';
      if (!periodRanOn) assert.deepEqual({ ...lived, ...foreseen }, lived);
      assert.deepEqual({ ...lived, ...describePastDay({ ...input, date: foreseen.date }) }, lived);
    }
  });
});

it('a window opens at her time and lasts its hours, give or take a clock change', () => {
  forManyLives((input) => {
    const { plan: chosen, exceptions } = currentSettings(input.changes);
    const openingOn = (date) =>
      exceptions[date]?.eatWindowStart ??
      (weekdayOf(date) % 6 === 0 ? chosen.weekendWindowStart : null) ??
      chosen.eatWindowStart;
    const timed = comingDays(input, 14).filter(({ window }) => window);
    const slips = timed
      .map(({ plan, window }) => (window.closesAt - window.opensAt) / HOUR - plan.split(':')[1])
      .filter((hours) => hours !== 0);
    assert.ok(slips.length <= 2 && slips.every((hours) => Math.abs(hours) <= 1));
    const skipped = timed.filter(({ date, window }) => clockOf(window.opensAt) !== openingOn(date));
    assert.ok(skipped.length <= 1);
    for (const { date, window } of timed)
      assert.equal(window.opensAt, atClock(date, openingOn(date)));
  });
});

it('the window on offer after a late start opens when she can eat, and is offered once', () => {
  let offers = 0;
  function checkOffer(input) {
    const { date, fasting } = describeDay(input);
    if (!fasting.lateWindow) return;
    offers += 1;
    const exception = { date, eatWindowStart: clockOf(fasting.lateWindow.opensAt) };
    const moved = { ...input, changes: [...input.changes, aChange(date, { exception })] };
    assert.deepEqual(comingDays(moved, 1)[0].window, fasting.lateWindow);
    const after = describeDay(moved).fasting;
    assert.deepEqual([after.lateWindow, after.eatsAt], [null, fasting.eatsAt]);
  }
  forManyLives(checkOffer, undefined, 800);
  assert.ok(offers >= 10);
});
