export const glazes = [
  {
    risk: 'high',
    source: 'EU Regulation 957/2014',
    reason: 'A wax for the peel of fruit, which the EU has withdrawn.',
    members: { e912: 'Montan acid esters | montan wax' },
  },
  {
    reason: 'A plant wax that adds shine.',
    members: { e902: 'Candelilla wax', e903: 'Carnauba wax | carnauba', e908: 'Rice bran wax' },
  },
  {
    reason: 'A shiny coating made by insects, so not vegan.',
    members: {
      e901: 'Beeswax | bees wax',
      e904: 'Shellac | confectioner/resinous glaze | lac resin',
    },
  },
  {
    reason: 'A thin coating that seals the surface.',
    members: {
      e905: 'Mineral oil or wax | mineral oil | microcrystalline wax | paraffin | petrolatum',
      e914: 'Oxidised polyethylene wax',
      e1201: 'Povidone | polyvinylpyrrolidone',
      e1202: 'Crospovidone',
      e1203: 'Polyvinyl alcohol',
    },
  },
];

export const processingAids = [
  {
    reason: 'A silicone that stops oil and drinks from foaming.',
    members: {
      e900: 'Dimethylpolysiloxane | polydimethylsiloxane | dimethyl polysiloxane | dimethicone',
    },
  },
  {
    reason: 'An enzyme that softens or ripens food as it is made.',
    members: {
      e1100: 'Amylase',
      e1101: 'Protease | papain | bromelain',
      e1102: 'Glucose oxidase',
      e1103: 'Invertase',
      e1104: 'Lipase',
    },
  },
];

export const gases = [
  { reason: 'The gas that makes drinks fizz.', members: { e290: 'Carbon dioxide' } },
  {
    reason: 'A gas that keeps a pack fresh or pushes food from a can.',
    members: {
      e938: 'Argon',
      e941: 'Nitrogen',
      e942: 'Nitrous oxide',
      e943: 'Butane | isobutane',
      e944: 'Propane?',
    },
  },
];
