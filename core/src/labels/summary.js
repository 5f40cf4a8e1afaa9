import { isSugar, LEADING_PLACES, MANY_SUGARS } from './findings.js';

const COUNTS = ['No', 'One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];
const count = (things) => COUNTS[things.length] ?? String(things.length);

const WITHOUT_A_VERDICT = {
  none: 'We couldn’t find an ingredient list here. Try another photo, or type the list.',
  unsure: 'Nothing to watch for so far, but we couldn’t be sure of all of the list.',
  partial:
    'We could read only part of this list, so there’s no verdict yet. Add a photo, or type the rest.',
  foreign:
    'We don’t know enough of these words to give a verdict. Check the text, or type the list in English.',
};
const ADVICE = { caution: 'Fine now and then.', avoid: 'One to enjoy once in a while.' };
const INCOMPLETE = 'We aren’t sure that we read all of the list, so there may be more.';

function aboutSugars(sugars) {
  if (sugars.some(({ risk }) => risk === 'high')) return 'The first ingredient is a sugar';
  if (sugars.length >= MANY_SUGARS) return `${count(sugars)} kinds of added sugar are on the list`;
  const leading = sugars.filter(({ place }) => place <= LEADING_PLACES);
  if (leading.length === 0) return null;
  return `${leading.length === 1 ? 'An added sugar is' : 'Two added sugars are'} among the first three ingredients`;
}

function aboutAdditives(additives) {
  const withdrawn = additives.filter(({ risk }) => risk === 'high');
  const noted =
    withdrawn.length > 0 ? withdrawn : additives.filter(({ risk }) => risk === 'medium');
  if (noted.length === 0) return null;
  const subject = `${count(noted)} ${noted.length === 1 ? 'additive is' : 'additives are'}`;
  return `${subject} ${withdrawn.length > 0 ? 'not allowed in some countries' : 'worth knowing about'}`;
}

function aboutUnrecognised(names) {
  if (names.length === 0) return '';
  return ` ${count(names)} ${names.length === 1 ? 'ingredient is' : 'ingredients are'} new to us.`;
}

function allClear(sugars, additives) {
  if (sugars.length + additives.length === 0)
    return 'We found no added sugar and no additives on this list.';
  const sugar =
    sugars.length > 0 ? 'Added sugar comes after the main ingredients' : 'We found no added sugar';
  if (additives.length === 0) return `${sugar}, and we found no additives.`;
  return `${sugar}, and ${additives.length === 1 ? 'the one additive is' : 'the additives are all'} low risk.`;
}

/** One or two calm sentences that say why the verdict is what it is. */
export function summarise({ verdict, reading, findings, unrecognised }) {
  if (!verdict) return WITHOUT_A_VERDICT[reading];
  const sugars = findings.filter(isSugar);
  const additives = findings.filter((finding) => !isSugar(finding));
  if (verdict === 'friendly') return allClear(sugars, additives) + aboutUnrecognised(unrecognised);

  const [first, second] = [aboutSugars(sugars), aboutAdditives(additives)].filter(Boolean);
  const why = second ? `${first}, and ${second.toLowerCase()}` : first;
  return `${why}. ${reading === 'complete' ? ADVICE[verdict] : INCOMPLETE}`;
}
