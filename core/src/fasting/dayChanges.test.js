import assert from 'node:assert/strict';
import { it } from 'node:test';
import { aChange, aDayInput, aPeriod } from '../testing/index.js';
import { forManyLives } from '../testing/lives.js';
import { changeDay, comingDays, dayChoices, livedSchedule } from './index.js';

process.env.TZ = 'Europe/Berlin';

const inputAt = (clock, given) => aDayInput(`2027-01-12T${clock}:00+01:00`, given);

it('each choice switches itself over on its own day alone, and can be undone', () => {
  const saving = (input, { exception }) => ({
    ...input,
    changes: [...input.changes, aChange(exception.date, { exception })],
  });
  forManyLives((input) => {
    const days = comingDays(input, 3);
    const { date } = days[1];
    for (const { name, isOn, fields } of dayChoices(days[1], input.now)) {
      const change = changeDay(input, date, fields);
      const changed = saving(input, change);
      const [before, day, after] = comingDays(changed, 3);
      assert.deepEqual([before, after], [days[0], days[2]]);
      assert.equal(dayChoices(day, input.now).find((choice) => choice.name === name).isOn, !isOn);
      assert.deepEqual(comingDays(saving(changed, changeDay(changed, date, change.undo)), 3), days);
    }
  });
});

it('eating late moves the window 2 hours, or far enough to leave her one from now', () => {
  const openingAt = (clock) => {
    const input = inputAt(clock);
    return dayChoices(comingDays(input, 1)[0], input.now)[0].fields.eatWindowStart;
  };
  assert.deepEqual(['09:00', '21:00', '22:10'].map(openingAt), ['14:00', '14:00', '15:30']);
});

it('a day that has passed cannot be changed', () => {
  const change = () => changeDay(inputAt('00:01'), '2027-01-11', { normalDay: false });
  assert.throws(change, { kind: 'dayHasPassed' });
});

it('a running period is expected to ease her usual 5 days, or up to today', () => {
  const easedAhead = (startDate) =>
    comingDays(
      inputAt('09:00', { plan: { cycleAdjust: true }, periods: [aPeriod(startDate)] }),
      14,
    ).filter(({ eased }) => eased).length;
  assert.deepEqual(['2027-01-12', '2027-01-10', '2027-01-06'].map(easedAhead), [5, 3, 1]);
});

it('turning cycle adjustment on eases today and leaves last week as it was', () => {
  const changes = [aChange('2027-01-12', { plan: { cycleAdjust: true } })];
  const { on } = livedSchedule(inputAt('09:00', { changes, periods: [aPeriod('2027-01-09')] }));
  assert.deepEqual([on('2027-01-11').eased, on('2027-01-12').eased], [false, true]);
});
