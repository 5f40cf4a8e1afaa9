import { dateOfStamp } from '@demilune/core/dates';
import { judgeLabel, storedFinding } from '@demilune/core/labels';
import { nextRevision } from '@demilune/core/records';

export const LISTS = {
  granola:
    'Rolled oats, brown rice syrup, maltodextrin, almonds, sunflower oil, soy lecithin, sea salt.',
  muesli: 'Wholegrain oats, raisins, hazelnuts, pumpkin seeds, dried apple.',
  sweets: 'Sugar, glucose syrup, gelatine, citric acid, colours (E102, titanium dioxide).',
  crackers: 'Wholemeal wheat flour, olive oil, pumpkin seeds, rosemary',
  french: 'Ingrédients : farine de blé, beurre, œufs frais, sel de mer, levure.',
};

let built = 0;

/** A stored scan of `text`, with only the fields that the first release wrote. */
export function aScan(createdAt, text, { complete = true, ...fields } = {}) {
  built += 1;
  const { verdict, summary, findings } = judgeLabel(text, { complete });
  return {
    id: `scan-${built}`,
    date: dateOfStamp(createdAt),
    rev: nextRevision({ now: built, nonce: 'testtest' }),
    createdAt,
    text,
    complete,
    verdict,
    summary,
    findings: findings.map(storedFinding),
    ...fields,
  };
}
