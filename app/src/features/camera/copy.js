export const cameraCopy = {
  takePhoto: 'Take photo',
  library: 'Photo library',
  torch: 'Torch',
  closeUp: 'Close-up',
  preparing: 'Getting your photo ready',
  yourPhoto: 'Your photo',
  patience: {
    usual: 'This takes a few seconds.',
    longer: 'Still on it. This one is taking a little longer.',
  },
  offline: {
    meal: 'You’re offline, so a photo can’t be read. You can still take one and add the foods yourself.',
    label: 'You’re offline, so a photo can’t be read. Typing the list works without a connection.',
    panel: 'You’re offline, so a panel can’t be read. Saved barcodes and typing still work.',
  },
  denied: {
    title: 'Demilune needs the camera',
    meal: 'It uses the camera to photograph your meal, so that the foods in it can be named. You can pick a photo from your library instead.',
    label:
      'It uses the camera to read the ingredient list on a pack. You can pick a photo from your library instead.',
    panel:
      'It uses the camera to read a pack’s barcode and nutrition panel. You can pick a photo from your library instead.',
    allow: 'Allow camera',
    settings: 'Open Settings',
  },
  broken: {
    title: 'The camera didn’t start',
    body: 'Another app may be using it. You can pick a photo from your library instead.',
  },
  barcode: {
    title: 'Barcode',
    aim: 'Show the barcode',
    digits: 'The digits under the bars',
    hint: 'All of them, with any at either end.',
  },
  issues: { notABarcode: 'That isn’t a barcode. It has 8, 12 or 13 digits, so check each one.' },
  problems: {
    notAnImage: 'That file isn’t a photo that Demilune can open. Pick another one.',
    photoNotTaken: 'The camera missed that one. Please try again.',
    photoMissing: 'That photo is no longer here. Please take it again.',
  },
};
