// Additives are written in families that share a reason, a risk (low unless stated) and a source.
// A member lists its names with `|` between them, the one to show first; see ../names.js.
// `narrowedBy` marks a loose name, which gives way when the label also has a matching number.
import { readNames } from '../names.js';
import { acidityRegulators } from './acids.js';
import { colours } from './colours.js';
import { gases, glazes, processingAids } from './finishes.js';
import { antiCakingAgents, flourTreatments, mineralSalts, raisingAgents } from './minerals.js';
import { antioxidants, preservatives } from './preservatives.js';
import { flavourEnhancers, sweeteners } from './sweeteners.js';
import { emulsifiers, fats, humectants, thickeners } from './textures.js';

const FAMILIES_BY_JOB = {
  colour: colours,
  preservative: preservatives,
  antioxidant: antioxidants,
  sweetener: sweeteners,
  'flavour enhancer': flavourEnhancers,
  'acidity regulator': acidityRegulators,
  'raising agent': raisingAgents,
  'mineral salt': mineralSalts,
  'anti-caking agent': antiCakingAgents,
  'flour treatment': flourTreatments,
  thickener: thickeners,
  emulsifier: emulsifiers,
  fat: fats,
  humectant: humectants,
  glaze: glazes,
  'processing aid': processingAids,
  gas: gases,
};

function readFamily(job, { members = {}, unnumbered = [], ...shared }) {
  const additive = (names) => ({
    category: 'additive',
    risk: 'low',
    job,
    ...shared,
    ...readNames(names),
  });
  return [
    ...Object.entries(members).map(([code, names]) => ({ code, ...additive(names) })),
    ...unnumbered.map(additive),
  ];
}

export const ADDITIVES = Object.entries(FAMILIES_BY_JOB).flatMap(([job, families]) =>
  families.flatMap((family) => readFamily(job, family)),
);
