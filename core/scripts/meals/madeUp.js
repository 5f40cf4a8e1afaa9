// Examples made from the table's names, for what people seldom type but must always be read: a long
// name pasted from another app, and a plain list of any foods with any separator.
import Alea from 'alea';
import { group, range } from 'd3-array';
import { phoneTable } from '../../src/nutrition/table.js';

const COUNTS = { pasted: 5000, lists: 3500 };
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
const UNSPECIFIED = ['', '', '', '', '', '', ', NFS', ', NS as to type', ', from restaurant'];
const WAYS_TO_LIST = [
  ['[@]'],
  ['[@]', '[@]', '[>a] [@]', '[>2] [@]'],
  ['[>#g] [@]'],
  ['[@] [<#g]'],
  ['[@] [<50]', '[@] [<120]', '[@] [<200]', '[>100] [@]', '[>200] [@]', '[@]'],
  ['[>#g] [@]', '[>2] [@]', '[>0.5] [@]', '[>1.5] [@]', '[>1 tbsp] [@]'],
  ['[@]', '[>#g] [@]', '[@] [<#g]', '[@] [<# kcal]'],
];
const SEPARATORS = [', ', ', ', ', ', '\\n', '; ', ' + ', ' / ', ', then '];
const DISHES_OF_TWO = {
  vegetable: 'soup soup curry salad risotto',
  fruit: 'cake crumble juice jam',
};

const random = Alea(1);
const below = (limit) => Math.floor(limit * random());
const oneOf = (list) => list[below(list.length)];

/** A name as the index has it, which for most foods is also its source's wordy description. */
const wordingOf = ({ terms }) =>
  terms
    .filter((term) => term[0] !== '?')
    .map(
      (term) => ({ '+': 'with', '&': 'and' })[term] ?? term.replace('~', '').replace(/^-/, 'no '),
    )
    .join(' ');

export function madeUpExamples() {
  const foods = range(phoneTable.size()).map(phoneTable.foodAt);
  const everyday = foods.filter(
    ({ rarity, name }) => rarity <= MAX_RARITY_IN_A_LIST && !/,/.test(name),
  );
  const wordy = range(phoneTable.nameCount())
    .map(phoneTable.nameAt)
    .filter(({ terms }) => terms.includes(','));
  const byGroup = group(everyday, (food) => food.group);
  const strangeWord = () =>
    range(7)
      .map(() => oneOf('abdegiklmnoprtuxz'))
      .join('');
  const ofTwo = ([kind, dishes]) =>
    `${oneOf(byGroup.get(kind)).name} and ${oneOf(byGroup.get(kind)).name} ${oneOf(dishes.split(' '))}`;
  function name() {
    const draw = below(20);
    if (draw < 3) return draw < 2 ? strangeWord() : ofTwo(oneOf(Object.entries(DISHES_OF_TWO)));
    return oneOf(draw < 10 ? everyday : oneOf([...byGroup.values()])).name;
  }
  const list = (ways) =>
    range(1 + below(5))
      .map(() =>
        oneOf(ways)
          .replace('#', 1 + below(oneOf([30, 300, 3000])))
          .replace('@', name()),
      )
      .join(oneOf(ways.includes('[@]') ? SEPARATORS : [...SEPARATORS, ' ', ' ', ' and ']));
  return [
    ...range(COUNTS.pasted).map(() =>
      oneOf(SENTENCES).replace(
        '@',
        oneOf([oneOf(foods).name, wordingOf(oneOf(wordy)) + oneOf(UNSPECIFIED)]),
      ),
    ),
    ...range(COUNTS.lists).map(() => list(oneOf(WAYS_TO_LIST))),
  ];
}
