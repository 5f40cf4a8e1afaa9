const NAME_CHARACTERS = /^[\p{L}\p{N}"“'‘][\p{L}\p{M}\p{N}\p{Pd} ,.:;'‘’"“”&%+/()~×®™·、，（）]*$/u;
const SYLLABLE = /[\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}\p{sc=Katakana}]/u;
// Three letters or more, with no capital after a small letter and, if Latin, a vowel.
const WORD = /^(?![b-df-hj-np-tv-xzB-DF-HJ-NP-TV-XZ]{4,}$)(?=.{3})\p{Lu}*[\p{Ll}\p{Lo}\p{M}]*$/u;
const INITIALS = /^\P{L}*(?:\p{Lu}{1,4}(?:\P{L}+|$))+$/u;
const PLACEHOLDERS = new Set(
  `a an the of and with for no not none nothing null undefined n food foods item items meal dish drink snack
  name string text value object example sample test placeholder lorem ipsum unknown unidentified
  unclear visible detected found empty plate bowl photo image picture total grams kcal calories
  confidence`.split(/\s+/),
);

/** Whether this could name a food: it has a real word, which is no placeholder such as "Food". */
export function isAName(name) {
  const words = name.split(/[^\p{L}\p{M}\p{N}]+/u).filter(Boolean);
  const telling = words.filter((word) => !PLACEHOLDERS.has(word.toLowerCase()));
  return (
    NAME_CHARACTERS.test(name) && telling.some((word) => WORD.test(word) || SYLLABLE.test(word))
  );
}

export const isOnlyInitials = (name) => INITIALS.test(name);
