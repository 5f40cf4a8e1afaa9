export const cameraCopy = {
  takePhoto: 'Take photo',
  library: 'Photo library',
  torch: 'Torch',
  preparing: 'Getting your photo ready',
  yourPhoto: 'Your photo',
  patience: { usual: 'This takes a few seconds.', longer: 'Still on it. Nearly there.' },
  offline: {
    meal: 'You’re offline, so a photo can’t be read. You can still take one and add the foods yourself.',
    label: 'You’re offline, so a photo can’t be read. Typing the list works without a connection.',
  },
  denied: {
    title: 'Demilune needs the camera',
    meal: 'It uses the camera to photograph your meal, and for nothing else. You can pick a photo from your library instead.',
    label:
      'It uses the camera to read the ingredient list, and for nothing else. You can pick a photo from your library instead.',
    allow: 'Allow camera',
    settings: 'Open Settings',
  },
  broken: {
    title: 'The camera didn’t start',
    body: 'Another app may be using it. You can pick a photo from your library instead.',
  },
  problems: {
    notAnImage: 'That file isn’t a photo that Demilune can open. Pick another one.',
    photoNotTaken: 'The camera missed that one. Please try again.',
    photoMissing: 'That photo is no longer here. Please take it again.',
  },
};
