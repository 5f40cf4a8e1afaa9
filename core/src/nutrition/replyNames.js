import { TEXT_LIMITS } from '../input/index.js';
import { isCommonWord } from './spelling.js';

const NAME_CHARACTERS = /^[\p{L}\p{M}\p{N}\p{P}\p{Cf} +~×°®™\u{1f300}-\u{1faff}]+$/u;
const SCRAP_OF_CODE = /^[,.:;)/]|[{}[\]\\@#*]/;
const SYLLABLE = /[\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}\p{sc=Katakana}]/u;
const CASED_AS_A_WORD = /^\p{Lu}*[\p{Ll}\p{Lo}\p{M}]*$/u;
// One letter, however often; two plain letters; or four with no vowel.
const NO_WORD = /^(?:(.)\1*|[a-z]{2}|[b-df-hj-np-tv-xz]{4,})$/iu;
const INITIALS = /^\P{L}*(?:\p{Lu}{1,4}(?:\P{L}+|$))+$/u;
const PLACEHOLDERS = new Set(
  `a an the of and with for no not none nothing null undefined n food foods item items meal dish drink snack
  name string text value object example sample test placeholder lorem ipsum unknown unidentified
  unclear visible detected found empty photo image picture total grams kcal calories confidence
  plate bowl cup glass fork knife spoon chopsticks napkin tray
  essen comida nourriture cibo makanan yemek еда طعام 食物 食品 食べ物 料理 음식`.split(/\s+/),
);

const wordsOf = (name) => name.split(/[^\p{L}\p{M}\p{N}]+/u).filter(Boolean);

export const cleanName = (name) =>
  name
    .replace(/[\s_]+/g, ' ')
    .trim()
    .slice(0, TEXT_LIMITS.name)
    .trim();

/** Whether this could name a food: it has a real word, which is no placeholder such as "Food". */
export const isAName = (name) =>
  NAME_CHARACTERS.test(name) &&
  !SCRAP_OF_CODE.test(name) &&
  wordsOf(name)
    .filter((word) => !PLACEHOLDERS.has(word.toLowerCase()))
    .some((word) => SYLLABLE.test(word) || (CASED_AS_A_WORD.test(word) && !NO_WORD.test(word)));

export const isOnlyInitials = (name) => INITIALS.test(name);

export const isEverydayEnglish = (name) =>
  wordsOf(name.toLowerCase()).every((word) => word.length === 1 || isCommonWord(word));
