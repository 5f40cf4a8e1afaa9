export const packagedCopy = {
  camera: {
    title: 'Scan a pack',
    hint: 'Show its barcode, or photograph its nutrition panel',
    panelHint: 'Fit the nutrition panel in the frame',
    newBarcode:
      'This one is new. Photograph its nutrition panel once, and its barcode will log it from then on.',
    notOnScan: 'We found no nutrition panel on the scan’s photo, so take one of the panel.',
    useScanPhoto: 'It’s on the scan’s photo',
    wontScan: 'Barcode won’t scan?',
  },
  manual: 'Type the figures',
  reading: 'Reading the panel',
  review: {
    title: 'Nutrition panel',
    photo: 'Your photo of the panel',
    enlarge: 'Enlarge the photo',
    retake: 'Retake photo',
    again: 'Take it again',
    addPhoto: 'Photograph the panel',
    namePrompt: 'Such as Almond granola',
    addsUp: 'the figures add up',
    prepared: 'These figures are for the food once it’s prepared, so weigh it that way.',
    blank: 'We couldn’t read the {{figures}}. Fill that in from the pack.',
    noWeight:
      'The figures are for one serving, and we found no weight for it. Fill that in from the pack.',
    unsure: 'We aren’t sure of {{figures}}. Check against the pack.',
    doesNotAddUp: 'These figures don’t quite add up. Check them against the pack.',
    check: 'Check this',
    notRead: 'Not read',
    confirm: 'They match the pack',
    answered: 'The panel has been read.',
    useAnswer: 'Use its figures',
  },
  doubts: {
    kcal: 'calories',
    proteinG: 'protein',
    carbsG: 'carbs',
    fatG: 'fat',
    basis: 'what amount the figures are for',
  },
  and: '{{first}} and {{last}}',
  log: 'Log it',
  addToMeal: 'Add it',
  onlySave: 'Only save to My foods',
  saved: '{{name}} is in My foods',
  logThis: 'Log this',
  compare: {
    title: 'Per 100 g or ml',
    none: 'No figures yet',
    of: 'Figures for {{name}}',
    add: 'Add figures for {{name}}',
  },
  issues: {
    unconfirmed: 'Check the figures, then tap this.',
    doesNotAddUp: 'These don’t quite add up. Correct them, or tap this if the pack says so.',
  },
  problems: {
    noPanel:
      'We couldn’t find a nutrition panel in this photo. Take it again from closer, or type the figures.',
    unreadableBarcode:
      'That barcode didn’t read properly. Hold the pack flat and try again, or type its digits.',
  },
};
