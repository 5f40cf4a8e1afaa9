// The long tail, chain menus above all. Only the server imports this, since its table is large.
import { catalogueOf, cataloguesWith } from '../catalogue.js';
import { foodMatches } from '../mealText/matches.js';
import { readMealText } from '../mealText/read.js';
import { sentenceOf } from '../mealText/sentence.js';
import { searchIn } from '../search.js';
import { unpacked } from '../table.js';
import { normalised } from '../words.js';
import * as ONLINE_TABLE from './foods.generated.js';

const MAX_SEARCH_HITS = 15;

const onlineTable = unpacked(ONLINE_TABLE);
const catalogues = [...cataloguesWith(), catalogueOf(onlineTable)];

/**
 * The foods beyond the phone's table that a search or a typed meal may mean. The phone reads her
 * text again with them as `onlineFoods`, since only it has her own foods and usual amounts.
 */
export function onlineFoodsFor(text) {
  const named = foodMatches(sentenceOf(normalised(text), catalogues), catalogues);
  const foods = [
    ...named.map(({ name }) => name.food()),
    ...searchIn(catalogues, text, MAX_SEARCH_HITS),
  ];
  return [...new Set(foods.map(({ id }) => onlineTable.foodById(id)))].filter(Boolean);
}

/** A meal as the app reads it online: with the server's foods, if the phone's leave a doubt. */
export function readMealOnline(text) {
  const onPhone = readMealText(text);
  return onPhone.wantsLookUp ? readMealText(text, { onlineFoods: onlineFoodsFor(text) }) : onPhone;
}
