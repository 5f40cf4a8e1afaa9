export const aiCopy = {
  consent: {
    title: 'Before you use the AI',
    provider: 'To answer, Demilune sends a few things to an AI model run by {{provider}}.',
    ownServer: 'Demilune reads your label photos on its own server, and sends them to nobody else.',
    photos: {
      title: 'Photos and meals you choose',
      detail: 'A meal or a label, with any words you add. The location is taken out first.',
    },
    fridge: { title: 'Fridge recipes', detail: 'Your ingredients, and what you don’t eat.' },
    suggestion: {
      title: 'Today’s suggestion',
      detail:
        'A few ideas for your day, your usuals among them, and your last week’s foods and workouts.',
    },
    never: 'We never send it your name, contact details, weight or cycle.',
    withdraw: 'You can turn this off in Settings at any time.',
    agree: 'Agree and continue',
  },
  late: 'A late answer will appear here, for no extra use.',
  discarded: 'Answer discarded',
  offer: {
    titles: {
      meal: 'Your meal photo',
      mealText: 'Your typed meal',
      label: 'Your label photo',
      panel: 'Your nutrition panel',
      fridge: 'Your fridge recipe',
    },
    answered: 'It’s ready. Tap to see it.',
    late: 'Waiting for the answer.',
    failed: 'It wasn’t read. Tap to go on.',
    discard: {
      label: 'Discard: {{title}}',
      title: 'Discard this?',
      body: 'It hasn’t been saved, and can’t be brought back.',
      yes: 'Discard',
      no: 'Keep it',
    },
  },
  problems: { noConsent: 'The AI is off for your account. You can turn it on in Settings.' },
};
