import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { aPeriod, aWorkoutLog } from '../testing/index.js';
import { describeProgress, weightChart } from './index.js';
import { ago, aLog, threeMeals } from './testing/logs.js';
import { scoreMembers } from './testing/score.js';
import { LIFESTYLES, simulateMembers } from './testing/simulation.js';

const progressOf = (given) => describeProgress(aLog(given));
const wobble = (day) => 0.4 * Math.sin(day * 2.3);
const losing = (kgAWeek) => (day) => 70 - (kgAWeek * day) / 7 + wobble(day);

function assertNear(actual, expected, within) {
  assert.ok(Math.abs(actual - expected) <= within, `${actual} is not ${expected} ± ${within}`);
}

describe('how it is going', () => {
  for (const [status, given] of [
    ['early', { days: 0 }],
    ['early', { days: 10, kgOn: losing(0.4) }],
    ['stale', { days: 60, kgOn: (day) => day < 30 && 70 }],
    ['onTheWay', { days: 42, kgOn: losing(0.4) }],
    ['onTheWay', { days: 42, kgOn: losing(0.4), profile: { targetWeightKg: null } }],
    [
      'onTheWay',
      { days: 42, kgOn: losing(-0.3), profile: { targetWeightKg: 75, targetSetAtKg: 70 } },
    ],
    ['tooFast', { days: 28, kgOn: losing(1) }],
    [
      'tooFast',
      { days: 29, kgOn: (day) => day % 7 === 0 && losing(2.5)(day), eatenOn: () => null },
    ],
    ['tooFast', { days: 43, kgOn: (day) => day % 7 === 0 && 70 - day / 10, eatenOn: () => null }],
    ['tooFast', { days: 100, kgOn: (day) => 70 - Math.max(0, day - 70) / 7 + wobble(day) }],
    ['plateau', { days: 105, kgOn: (day) => 70 - (0.4 * Math.min(day, 63)) / 7 + wobble(day) }],
    ['atTarget', { days: 150, kgOn: losing(0.4) }],
    ['level', { days: 70, kgOn: losing(0), profile: { maintaining: true } }],
    ['rising', { days: 42, kgOn: losing(-0.3) }],
    ['falling', { days: 42, kgOn: losing(0.3), profile: { maintaining: true } }],
  ]) {
    it(`is ${status} after ${given.days} days`, () =>
      assert.equal(progressOf(given).status, status));
  }

  it('names 70 flat days under budget a plateau, and finds that this intake holds her weight', () => {
    const { status, pace, steady } = progressOf({
      days: 70,
      kgOn: losing(0),
      eatenOn: () => threeMeals(1500),
    });
    assert.deepEqual([status, pace.levelWeeks], ['plateau', 10]);
    assert.ok(steady.low < 1500 && steady.high > 1500 && steady.high - steady.low < 200);
  });

  it('gives her pace, and months for arriving that hold the true one', () => {
    const { pace, arrival, trendKg } = progressOf({ days: 56, kgOn: losing(0.4) });
    assertNear(pace.kgAWeek, -0.4, 0.03);
    assertNear(trendKg, 66.8, 0.15);
    assert.deepEqual([arrival.fromMonth, arrival.toMonth], ['2027-08', '2027-10']);
  });

  it('does not take a start weight from memory for a loss', () => {
    const weekly = { kgOn: (day) => day > 0 && day % 7 === 0 && 70 };
    const statusAfter = (days) =>
      progressOf({ days, ...weekly, profile: { startWeightKg: 72 } }).status;
    assert.deepEqual([22, 50].map(statusAfter), ['early', 'plateau']);
  });

  it('does not take new scales for a change of pace', () => {
    const { status, trendKg } = progressOf({
      days: 70,
      kgOn: (day) => losing(0)(day) - (day > 55 ? 3 : 0),
    });
    assert.equal(status, 'plateau');
    assertNear(trendKg, 67, 0.2);
  });
});

describe('her steady intake', () => {
  it('says what it needs until the log supports a figure', () => {
    const { steady } = progressOf({ days: 12, kgOn: (day) => day % 7 === 0 && 70 });
    assert.deepEqual(
      [steady.needs, steady.has],
      ['moreLog', { fullDays: 12, weighIns: 2, days: 7 }],
    );
    assert.equal(progressOf({ days: 90, eatenOn: () => null }).steady.needs, 'moreLog');
    assert.equal(
      progressOf({ days: 90, eatenOn: () => threeMeals(600) }).steady.needs,
      'fullerDays',
    );
  });

  it('gives no figure where every other day may be a fast that she did not record', () => {
    const eatenOn = (day) => (day % 7 < 3 ? { dinner: 500 } : threeMeals(2300));
    assert.equal(progressOf({ days: 90, eatenOn }).steady.needs, 'fullerDays');
  });

  it('is hardly moved by one mistyped meal', () => {
    const eatenOn = (day) => ({ ...threeMeals(1800), ...(day === 50 && { lunch: 6300 }) });
    assertNear(progressOf({ days: 60, eatenOn }).steady.kcal, 1800, 40);
  });

  it('takes in her usual workouts', () => {
    const workoutLogs = Array.from({ length: 35 }, (_, index) =>
      aWorkoutLog(`${ago(70 - 2 * index)}T18:00:00Z`, 300),
    );
    const { steady } = progressOf({ days: 70, workoutLogs, eatenOn: () => threeMeals(2000) });
    assert.equal(steady.workoutKcal, 150);
    assertNear(steady.kcal, 2000, 20);
  });

  it('is the same with one wild weigh-in as without it, wherever that falls', () => {
    const slips = fc.tuple(fc.integer({ min: 4, max: 35 }), fc.constantFrom(-1, 1));
    fc.assert(
      fc.property(
        fc.constantFrom(1, 7),
        fc.integer({ min: 0, max: 9 }),
        slips,
        (every, week, [kg, sign]) => {
          const withDay = (shown) =>
            progressOf({
              days: 64,
              kgOn: (day) => (day === week * 7 ? shown : day % every === 0 && losing(0.3)(day)),
            });
          const [outlier, without] = [withDay(losing(0.3)(week * 7) + kg * sign), withDay(null)];
          assertNear(outlier.steady.kcal, without.steady.kcal, 15);
          assertNear(outlier.trendKg, without.trendKg, 0.1);
        },
      ),
      { seed: 20, numRuns: 80 },
    );
  });

  for (const [name, lifestyle] of Object.entries(LIFESTYLES)) {
    it(`is near the truth for simulated members: ${name}`, () => {
      const score = scoreMembers(simulateMembers(lifestyle, { count: 40, seed: 2027 }));
      assert.ok(
        score.answered >= 0.9 && score.steadyOff < 80 && score.inRange >= 0.75,
        JSON.stringify(score),
      );
    });
  }
});

describe('period water', () => {
  const cycles = (days, waterKg) =>
    progressOf({
      days,
      profile: { cycleTracking: true },
      periods: [10, 38, 66, 94]
        .filter((day) => day < days)
        .map((day) => aPeriod(ago(days - day), ago(days - day - 4))),
      kgOn: (day) => 70 + wobble(day) + ((day + 21) % 28 < 6 ? waterKg : 0),
    });

  it('is told once three cycles show it, and is left out of her weight', () => {
    const { water, trendKg, likelyWater } = cycles(96, 0.8);
    assert.deepEqual([likelyWater, cycles(85, 0.8).likelyWater], [true, false]);
    assertNear(water.kg, 0.8, 0.15);
    assert.deepEqual([water.daysBefore, water.goneByDay], [3, 4]);
    assertNear(trendKg, 70, 0.1);
  });

  it('is not told sooner, or to someone who has none', () => {
    assert.deepEqual([cycles(55, 0.8).water, cycles(110, 0).water], [null, null]);
  });
});

describe('the chart', () => {
  const chartOf = (given, range) => {
    const input = aLog(given);
    const progress = describeProgress(input);
    return weightChart(input, progress, { range, arrival: progress.arrival });
  };

  it('thins ten years, and keeps both ends', () => {
    const { dots, line } = chartOf({ days: 3650, kgOn: losing(0.01), eatenOn: () => null }, 'all');
    assert.deepEqual([dots.length, dots[0].date, line.at(-1).date], [120, ago(3650), ago(0)]);
  });

  it('keeps a slip of the finger from flattening the scale', () => {
    const { scale } = chartOf({ days: 30, kgOn: (day) => (day === 9 ? 170 : 70) }, 'month');
    assert.ok(scale[0] >= 68 && scale.at(-1) <= 72);
  });

  it('has a scale that holds all that it draws, whatever she enters', () => {
    const kgs = fc.array(fc.option(fc.integer({ min: 30, max: 250 })), { maxLength: 40 });
    fc.assert(
      fc.property(kgs, (list) => {
        const { scale, dots, line } = chartOf(
          { days: list.length, kgOn: (day) => list[day] },
          'quarter',
        );
        assert.ok(scale.length >= 2 && scale.length <= 7);
        assert.ok([...dots, ...line].every(({ kg }) => kg >= scale[0] && kg <= scale.at(-1)));
      }),
      { seed: 9 },
    );
  });
});
