export const thickeners = [
  {
    reason: 'A thickener made from seaweed.',
    members: {
      e400: 'Alginic acid',
      e401: 'Sodium alginate | alginate',
      e402: 'Potassium alginate',
      e403: 'Ammonium alginate',
      e404: 'Calcium alginate',
      e405: 'Propylene glycol alginate',
      e406: 'Agar',
    },
  },
  {
    reason: 'A thickener from red seaweed. Some sensitive stomachs notice it.',
    members: { e407: 'Carrageenan | carrageen', e407a: 'Processed eucheuma seaweed | eucheuma' },
  },
  {
    reason: 'A thickening fibre ground from seeds or roots.',
    members: {
      e410: 'Locust bean gum | locust bean | carob bean/seed gum | carob/locust gum',
      e412: 'Guar gum | guar',
      e417: 'Tara gum',
      e425: 'Konjac | glucomannan',
      e426: 'Soybean hemicellulose',
      e427: 'Cassia gum',
    },
  },
  {
    reason: 'A thickening fibre from tree sap.',
    members: {
      e413: 'Tragacanth',
      e414: 'Gum arabic | acacia/arabic gum | gum acacia | acacia',
      e416: 'Karaya gum | karaya',
      e419: 'Gum ghatti | ghatti',
    },
  },
  {
    reason: 'A thickener made by fermentation.',
    members: {
      e415: 'Xanthan gum | xanthan',
      e418: 'Gellan gum | gellan',
      e424: 'Curdlan',
      e1204: 'Pullulan',
    },
  },
  { reason: 'The fruit fibre that sets jam.', members: { e440: 'Pectin' } },
  {
    reason: 'Plant fibre that adds body or stops clumping.',
    members: { e460: 'Cellulose | microcrystalline cellulose | cellulose gel' },
  },
  {
    reason: 'A thickener made from plant fibre.',
    members: {
      e461: 'Methylcellulose | methyl cellulose',
      e462: 'Ethylcellulose | ethyl cellulose',
      e463: 'Hydroxypropyl cellulose',
      e464: 'Hydroxypropyl methylcellulose | hydroxypropyl methyl cellulose | hypromellose | hpmc',
      e465: 'Methyl ethyl cellulose',
      e466: 'Cellulose gum | carboxymethylcellulose | carboxymethyl cellulose | carboxy methylcellulose | carboxy methyl cellulose | cmc',
      e468: 'Croscarmellose',
      e469: 'Hydrolysed cellulose gum',
    },
  },
  {
    reason: 'A manufactured fibre that adds body with few calories.',
    members: {
      e1200: 'Polydextrose | polydextrose syrup',
      e459: 'Beta-cyclodextrin | cyclodextrin',
    },
  },
  {
    narrowedBy: /^e14\d\d/,
    reason: 'Starch treated so that it thickens reliably.',
    unnumbered: [
      'Modified starch | modified cornstarch | modified corn/maize/food/potato/tapioca/wheat/rice starch | starch modified',
    ],
  },
  {
    reason: 'Starch treated so that it thickens reliably.',
    members: {
      e1400: 'Dextrin',
      e1401: 'Acid-treated starch',
      e1402: 'Alkaline-treated starch',
      e1403: 'Bleached starch',
      e1404: 'Oxidised starch',
      e1405: 'Enzyme-treated starch',
      e1410: 'Monostarch phosphate',
      e1412: 'Distarch phosphate',
      e1413: 'Phosphated distarch phosphate',
      e1414: 'Acetylated distarch phosphate',
      e1420: 'Acetylated starch | starch acetate',
      e1422: 'Acetylated distarch adipate',
      e1440: 'Hydroxypropyl starch',
      e1442: 'Hydroxypropyl distarch phosphate',
      e1450: 'Starch sodium octenyl succinate',
      e1451: 'Acetylated oxidised starch',
    },
  },
];

const GLYCERIDES = ['mono and diglyceride', 'mono diglyceride', 'monoglyceride'];
const estersOf = (acid) => GLYCERIDES.map((fat) => `${acid} acid ester of ${fat}`).join(' | ');

export const emulsifiers = [
  {
    risk: 'high',
    source: 'US FDA, 89 FR 55040',
    reason: 'Keeps citrus oil mixed in drinks. Neither the US nor the EU allows it now.',
    members: { e443: 'Brominated vegetable oil | brominated | bvo' },
  },
  {
    risk: 'high',
    source: 'EU Regulation 2023/2379',
    reason: 'An emulsifier that the EU has withdrawn, for lack of safety data.',
    members: { e483: 'Stearyl tartrate' },
  },
  {
    reason: 'Keeps oil and water mixed. It comes from soy, sunflower or egg.',
    members: { e322: 'Lecithin | soy/soya/sunflower/rapeseed lecithin | lecithine' },
  },
  {
    reason: 'A synthetic emulsifier that keeps oil and water mixed.',
    members: {
      e431: 'Polyoxyethylene stearate',
      e432: 'Polysorbate 20 | polyoxyethylene sorbitan monolaurate',
      e433: 'Polysorbate 80 | polyoxyethylene sorbitan monooleate',
      e434: 'Polysorbate 40 | polyoxyethylene sorbitan monopalmitate',
      e435: 'Polysorbate 60 | polyoxyethylene sorbitan monostearate',
      e436: 'Polysorbate 65 | polyoxyethylene sorbitan tristearate',
      e480: 'Dioctyl sodium sulphosuccinate',
      e487: 'Sodium lauryl sulphate',
      e491: 'Sorbitan monostearate',
      e492: 'Sorbitan tristearate',
      e493: 'Sorbitan monolaurate',
      e494: 'Sorbitan monooleate',
      e495: 'Sorbitan monopalmitate',
    },
  },
  {
    reason: 'Helps melted chocolate flow.',
    members: {
      e442: 'Ammonium phosphatides',
      e476: 'PGPR | polyglycerol polyricinoleate | polyricinoleate',
    },
  },
  {
    reason: 'Keeps flavour oils mixed through a drink.',
    members: {
      e444: 'Sucrose acetate isobutyrate',
      e445: 'Ester gum | glycerol ester of wood/gum rosin | glycerol ester of rosin',
      e999: 'Quillaia extract | quillaia | quillaja',
    },
  },
  {
    narrowedBy: /^e472./,
    reason: 'Made from fats; keeps oil and water mixed.',
    members: { e472: 'Esters of mono- and diglycerides' },
  },
  {
    reason: 'Made from fats; keeps oil and water mixed.',
    members: {
      e471: 'Mono- and diglycerides | mono and diglyceride of fatty acid | monoglyceride | diglyceride | glyceryl/glycerol monostearate/monooleate',
      e472a: `Acetylated monoglycerides | acetylated mono and diglyceride | ${estersOf('acetic')}`,
      e472b: `Lactic acid esters | ${estersOf('lactic')}`,
      e472c: `Citric acid esters | ${estersOf('citric')}`,
      e472d: `Tartaric acid esters | ${estersOf('tartaric')}`,
      e472e: `DATEM | diacetyl tartaric acid ester | diacetyltartaric | ${estersOf('diacetyl tartaric')} | ${estersOf('diacetyltartaric')}`,
      e473: 'Sucrose esters | sucrose fatty acid ester | sugar ester',
      e474: 'Sucroglycerides',
      e475: 'Polyglycerol esters',
      e477: 'Propylene glycol esters | propylene glycol monoester/monostearate/mono | diol ester',
    },
  },
  {
    reason: 'Keeps bread soft and creams smooth.',
    members: {
      e481: 'Sodium stearoyl lactylate | sodium stearoyl | lactylate',
      e482: 'Calcium stearoyl lactylate | calcium stearoyl 2 lactylate',
    },
  },
];

export const fats = [
  {
    risk: 'high',
    source: 'US FDA, 80 FR 34650; EU Regulation 2019/649',
    reason: 'The main source of industrial trans fat. The US has withdrawn it and the EU caps it.',
    unnumbered: ['Partially hydrogenated oil | partially/partly/part hydrogenated'],
  },
];

export const humectants = [
  {
    reason: 'Holds moisture, so food stays soft.',
    members: { e422: 'Glycerol | glycerin | glycerine' },
  },
  {
    reason: 'Holds moisture and carries flavours, within set limits.',
    members: {
      e1505: 'Triethyl citrate',
      e1518: 'Triacetin | glycerol/glyceryl triacetate',
      e1519: 'Benzyl alcohol',
      e1520: 'Propylene glycol',
      e1521: 'Polyethylene glycol',
    },
  },
];
