const RISKS = ['high', 'medium', 'low'];
export const LEADING_PLACES = 3;
export const MANY_SUGARS = 3;

export const isSugar = ({ category }) => category === 'hidden_sugar';

function sugarRisk(mentions, kindsOfSugar) {
  if (mentions.some(({ place, isNested }) => place === 1 && !isNested)) return 'high';
  return mentions[0].place <= LEADING_PLACES || kindsOfSugar >= MANY_SUGARS ? 'medium' : 'low';
}

function groupBySubstance(mentions) {
  const named = [...new Map(mentions.map(({ substance }) => [substance.name, substance])).values()];
  const groups = new Map();
  for (const mention of mentions) {
    // "Caramel colour (E150d)" is one additive, and the number says which.
    const { narrowedBy } = mention.substance;
    const substance =
      (narrowedBy && named.find(({ code }) => narrowedBy.test(code))) ?? mention.substance;
    if (!groups.has(substance.name)) groups.set(substance.name, { substance, own: [] });
    groups.get(substance.name).own.push(mention);
  }
  return [...groups.values()];
}

/** One finding for each substance that is mentioned, by risk and then by place. */
export function findingsFrom(mentions) {
  const groups = groupBySubstance(mentions);
  const kindsOfSugar = groups.filter(({ substance }) => isSugar(substance)).length;
  return groups
    .map(({ substance: { name, category, risk, reason, code, job, source }, own }) => ({
      ingredient: name,
      category,
      risk: risk ?? sugarRisk(own, kindsOfSugar),
      reason,
      ...(code && { code }),
      ...(job && { job }),
      ...(source && { source }),
      place: own[0].place,
      spans: own.map(({ span }) => span),
    }))
    .sort((a, b) => RISKS.indexOf(a.risk) - RISKS.indexOf(b.risk) || a.spans[0][0] - b.spans[0][0]);
}

/** 'avoid' or 'caution' if these findings already give that, whatever else is on the list. */
export function warningFrom(findings) {
  if (findings.some(({ risk }) => risk === 'high')) return 'avoid';
  return findings.some(({ risk }) => risk === 'medium') ? 'caution' : null;
}

/** The part of a finding that a saved scan keeps. The rest is judged again from its text. */
export const storedFinding = ({ ingredient, category, risk, reason, code }) => ({
  ingredient,
  category,
  risk,
  reason,
  ...(code && { code }),
});

/** The sugar that would end an all-clear if each mention stood at its `otherPlace`, if any. */
export const sugarThatWarnsAt = (placed, otherPlace) =>
  !warningFrom(findingsFrom(placed)) &&
  placed.find((mention) => isSugar(mention.substance) && mention[otherPlace] <= LEADING_PLACES);
