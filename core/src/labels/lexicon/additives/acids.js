export const acidityRegulators = [
  {
    reason: 'The acid of vinegar, or one of its salts.',
    members: {
      e260: 'Acetic acid',
      e261: 'Potassium acetate | potassium diacetate',
      e262: 'Sodium acetate | sodium diacetate',
      e263: 'Calcium acetate',
      e264: 'Ammonium acetate',
    },
  },
  {
    reason: 'The mild acid of yoghurt and pickles, or one of its salts.',
    members: {
      e270: 'Lactic acid',
      e325: 'Sodium lactate',
      e326: 'Potassium lactate',
      e327: 'Calcium lactate',
      e328: 'Ammonium lactate',
      e329: 'Magnesium lactate',
      e585: 'Ferrous lactate',
    },
  },
  {
    reason: 'The tart acid of apples, or one of its salts.',
    members: {
      e296: 'Malic acid',
      e350: 'Sodium malate | sodium hydrogen malate',
      e351: 'Potassium malate',
      e352: 'Calcium malate',
    },
  },
  {
    reason: 'The sour acid of lemons, usually made by fermentation.',
    members: { e330: 'Citric acid | citric' },
  },
  {
    reason: 'A salt of citric acid that keeps acidity steady.',
    members: {
      e331: 'Sodium citrate | monosodium/disodium/trisodium citrate',
      e332: 'Potassium citrate | monopotassium/tripotassium citrate',
      e333: 'Calcium citrate | tricalcium citrate',
      e345: 'Magnesium citrate*',
      e380: 'Triammonium citrate',
      e381: 'Ferric ammonium citrate',
    },
  },
  {
    reason: 'The tart acid of grapes, or one of its salts.',
    members: {
      e334: 'Tartaric acid',
      e335: 'Sodium tartrate',
      e336: 'Cream of tartar | potassium/monopotassium tartrate/bitartrate | potassium acid/hydrogen tartrate',
      e337: 'Potassium sodium tartrate',
      e353: 'Metatartaric acid',
      e354: 'Calcium tartrate',
    },
  },
  {
    reason: 'Adds a clean, sour taste.',
    members: {
      e297: 'Fumaric acid',
      e355: 'Adipic acid',
      e356: 'Sodium adipate',
      e363: 'Succinic acid',
      e365: 'Sodium fumarate',
    },
  },
  {
    reason: 'Gives cola its sharpness. It adds phosphate, which matters with kidney disease.',
    members: { e338: 'Phosphoric acid | orthophosphoric acid' },
  },
  {
    reason: 'A phosphate salt that steadies acidity and texture.',
    members: {
      e339: 'Sodium phosphate | sodium/monosodium/disodium/trisodium phosphate/orthophosphate | sodium/disodium hydrogen/dihydrogen phosphate',
      e340: 'Potassium phosphate | potassium/monopotassium/dipotassium/tripotassium phosphate/orthophosphate | potassium/dipotassium hydrogen/dihydrogen phosphate',
      e341: 'Calcium phosphate | calcium/monocalcium/dicalcium/tricalcium phosphate/orthophosphate | calcium acid/hydrogen phosphate',
      e342: 'Ammonium phosphate | diammonium phosphate',
      e343: 'Magnesium phosphate | dimagnesium/trimagnesium phosphate',
    },
  },
  {
    reason: 'Adjusts acidity, and is mostly used up in the making.',
    members: {
      e507: 'Hydrochloric acid',
      e513: 'Sulphuric acid',
      e524: 'Sodium hydroxide | lye | caustic soda',
      e525: 'Potassium hydroxide',
      e526: 'Calcium hydroxide | hydrated/slaked lime',
      e527: 'Ammonium hydroxide',
      e528: 'Magnesium hydroxide',
      e529: 'Calcium oxide',
      e530: 'Magnesium oxide*',
    },
  },
  {
    reason: 'A mild acid made by fermentation, or one of its salts.',
    members: {
      e574: 'Gluconic acid',
      e575: 'Glucono delta-lactone | gluconolactone',
      e576: 'Sodium gluconate',
      e577: 'Potassium gluconate*',
      e578: 'Calcium gluconate',
      e579: 'Ferrous gluconate',
    },
  },
];
