const doi = (id) => `https://doi.org/${id}`;

/** What each topic rests on. A link is `[title, publisher, address]`. */
export const sourcesCopy = {
  note: 'Links open in your browser. Talk to a clinician before you change how you eat.',
  topics: {
    budget: {
      title: 'Your budget',
      text: 'We estimate what your body uses at rest from your height, weight and age, and scale it by how much you move. It can be a few hundred calories out for any one person. The size of the deficit and the floor are our own cautious choices.',
      links: [
        [
          'The Mifflin-St Jeor equation',
          'American Journal of Clinical Nutrition, 1990',
          doi('10.1093/ajcn/51.2.241'),
        ],
      ],
    },
    fasting: {
      title: 'Fasting',
      text: 'In trials, an eating window or two low days a week worked about as well as eating a little less every day. So choose the rhythm that suits your life.',
      links: [
        [
          'An 8-hour window, over a year',
          'Liu and others, New England Journal of Medicine, 2022',
          doi('10.1056/NEJMoa2114833'),
        ],
        [
          'Two low days a week, in women',
          'Harvie and others, International Journal of Obesity, 2011',
          doi('10.1038/ijo.2010.171'),
        ],
      ],
    },
    cycle: {
      title: 'Your cycle',
      text: 'Cycles vary, so a prediction is a likely range and never contraception. Easing your plan around your period is for your comfort, and is not a medical rule.',
      links: [
        [
          'How 600,000 cycles vary',
          'Bull and others, npj Digital Medicine, 2019',
          doi('10.1038/s41746-019-0152-7'),
        ],
        [
          'Water around a period',
          'White and others, Obstetrics and Gynecology International, 2011',
          doi('10.1155/2011/138451'),
        ],
        [
          'Missed or late periods',
          'NHS',
          'https://www.nhs.uk/conditions/stopped-or-missed-periods/',
        ],
      ],
    },
    exercise: {
      title: 'Exercise',
      text: 'Each activity has a published effort level, its MET. We count only what it adds to resting, for the minutes that you really did.',
      links: [
        [
          '2024 Adult Compendium of Physical Activities',
          'Herrmann and others',
          'https://pacompendium.com/',
        ],
      ],
    },
    additives: {
      title: 'Additives',
      text: 'We rate an additive high if the EU or the US has withdrawn or barred it. Medium means a required warning, a dye that the EU doesn’t list, a listing as a possible or probable cancer hazard, or an intense artificial sweetener. A rating says nothing about the amount in one serving.',
      links: [
        [
          'Regulation 1333/2008 on food additives',
          'European Union',
          'https://eur-lex.europa.eu/eli/reg/2008/1333/oj',
        ],
        [
          'Title 21, Food and Drugs',
          'US Code of Federal Regulations',
          'https://www.ecfr.gov/current/title-21',
        ],
        [
          'IARC’s list of classifications',
          'World Health Organization',
          'https://monographs.iarc.who.int/list-of-classifications',
        ],
      ],
    },
  },
};
