// Examples made from the table's names, for what people seldom type but must always be read: a long
// name pasted from another app, and a plain list of any foods with any separator.
import Alea from 'alea';
import { range } from 'd3-array';
import { phoneTable } from '../../src/nutrition/table.js';

const COUNTS = { pasted: 4000, lists: 2500 };
const MAX_RARITY_IN_A_LIST = 0.15;
const SENTENCES = [
  '[@]',
  '[>150 g] of [@]',
  '[>85g] [@]',
  '[@], [<120 g]',
  'I had [>240 grams] of [@], which was plenty.',
  'When I got home I enjoyed [>90 g] of [@] for dinner',
  'Lunch was [>a 200 gram serving] of [@].',
];
const LISTED = [['[@]'], ['[>#g] [@]'], ['[@] [<#g]'], ['[>#g] [@]', '[>2] [@]', '[>1 tbsp] [@]'], ['[@]', '[>#g] [@]', '[@] [<#g]']];
const SEPARATORS = [', ', ', ', '\\n', '; ', ' + ', ' / ', ', then '];

const random = Alea(1);
const below = (limit) => Math.floor(limit * random());
const oneOf = (list) => list[below(list.length)];

export function madeUpExamples() {
  const foods = range(phoneTable.size()).map(phoneTable.foodAt);
  const everyday = foods.filter(
    ({ rarity, name }) => rarity <= MAX_RARITY_IN_A_LIST && !/,/.test(name),
  );
  const plain = everyday.filter(({ id }) => id[0] !== 'r');
  const strangeWord = () =>
    range(7)
      .map(() => oneOf('abdegiklmnoprtuz'))
      .join('');
  const name = () => (below(12) === 0 ? strangeWord() : oneOf(oneOf([everyday, plain])).name);
  const list = (forms) =>
    range(2 + below(4))
      .map(() =>
        oneOf(forms)
          .replace('#', 1 + below(oneOf([30, 300, 300, 3000])))
          .replace('@', name()),
      )
      .join(oneOf(forms.includes('[@]') ? SEPARATORS : [...SEPARATORS, ' ', ' ', ' and ']));
  return [
    ...range(COUNTS.pasted).map(() => oneOf(SENTENCES).replace('@', oneOf(foods).name)),
    ...range(COUNTS.lists).map(() => list(oneOf(LISTED))),
  ];
}
