import { dateOfStamp, DAY, instantOf, MINUTE } from '../../dates/index.js';
import { RANGES } from '../../input/index.js';
import { isBlank } from '../cells/text.js';
import { KG_PER, unitNamed } from '../cells/units.js';
import { Skip } from '../Skip.js';

const USUAL_CLOCK = '07:00';
const IN_ANY_UNIT = { min: 4, max: 560 };
const STONES_AND_POUNDS = /^(\d+)\s*(?:st(?:ones?)?|:)\s*(\d.*)$/i;
const POUNDS_PER_STONE = 14;
// Apps that pass one weigh-in to each other round it differently.
const SAME_WITHIN_KG = 0.06;
const OUTLIER = { ratio: 1.4, neighbours: 3, withinMs: 30 * DAY };

/** The pounds in a column beside her stones, unless that holds her whole weight again. */
function sparePounds(cell, cells) {
  const pounds = cells.quantity(cell)?.value;
  return pounds < POUNDS_PER_STONE ? pounds : 0;
}

function kgOf(row, cells) {
  const [, stones, pounds] = STONES_AND_POUNDS.exec(row.weight) ?? [];
  if (stones) return stones * KG_PER.st + cells.quantity(pounds).value * KG_PER.lb;
  const read = cells.quantity(row.weight, undefined, IN_ANY_UNIT);
  const unit = read.unit ?? unitNamed(row.unit) ?? cells.chosen.weightUnit;
  const spareKg = unit === 'st' ? sparePounds(row.pounds, cells) * KG_PER.lb : 0;
  return read.value * KG_PER[unit] + spareKg;
}

function read(row, cells) {
  if (isBlank(row.weight) || unitNamed(row.weight)) return undefined;
  if (!isBlank(row.person) && row.person !== cells.chosen.person) throw new Skip('someoneElse');
  const written = cells.moment(row.date, row.time);
  // Programs write a date with no time as its midnight, which no zone must move.
  const moment = written.clock === '00:00:00' ? { date: written.date } : written;
  const kg = Math.round(kgOf(row, cells) * 100) / 100;
  if (!(kg >= RANGES.weightKg.min && kg <= RANGES.weightKg.max))
    throw new Skip('impossibleWeight', row.weight);
  const createdAt = cells.stamp(moment, USUAL_CLOCK);
  return {
    row: row.row,
    cell: row.weight,
    day: cells.idMoment(moment).date,
    at: instantOf(createdAt),
    createdAt,
    kg,
  };
}

const isSameWeight = (a, b) => Math.abs(a.kg - b.kg) < SAME_WITHIN_KG;
const minuteOf = ({ at }) => Math.floor(at / MINUTE);

/** Far from most of those around it, as when pounds were typed for kilograms. */
function isOutlier(weighIn, place, all) {
  const near = all
    .slice(Math.max(0, place - OUTLIER.neighbours), place + OUTLIER.neighbours + 1)
    .filter((other) => other !== weighIn && Math.abs(other.at - weighIn.at) <= OUTLIER.withinMs);
  const unlike = near.filter(
    ({ kg }) => Math.max(kg / weighIn.kg, weighIn.kg / kg) > OUTLIER.ratio,
  );
  return near.length >= OUTLIER.neighbours && unlike.length > (2 / 3) * near.length;
}

function combine(weighIns, skip) {
  const without = (list, reason, isBad) =>
    list.filter((weighIn, place) => {
      if (!isBad(weighIn, place, list)) return true;
      skip(weighIn.row, reason, weighIn.cell);
      return false;
    });
  const isRepeat = (weighIn, place, all) =>
    place > 0 &&
    minuteOf(all[place - 1]) === minuteOf(weighIn) &&
    isSameWeight(all[place - 1], weighIn);

  weighIns.sort((a, b) => minuteOf(a) - minuteOf(b) || a.kg - b.kg);
  return without(without(weighIns, 'repeated', isRepeat), 'outlyingWeight', isOutlier).map(
    ({ row, day, createdAt, kg }) => ({
      row,
      day,
      key: kg.toFixed(1),
      fields: { date: dateOfStamp(createdAt), createdAt, kg },
    }),
  );
}

const clashes = (held, { fields }) => !held.importId || isSameWeight(held, fields);

export const weights = { read, combine, clashes };
