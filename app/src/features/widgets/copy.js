export const widgetCopy = {
  faces: {
    fasting: {
      name: 'Fasting',
      headline: 'until {{clock}}',
      caption: 'until {{clock}} · {{plan}}',
      note: 'Water and tea are fine',
      summary: 'Fasting until {{clock}}',
    },
    goal_reached: {
      name: 'Goal reached',
      headline: 'Time to eat',
      caption: 'Tap to end your fast',
      summary: 'Fasting goal reached',
    },
    eating: {
      name: 'Eating',
      headline: 'until {{clock}}',
      caption: 'until {{clock}} · {{plan}}',
      note: 'Your window is open',
      summary: 'Eating until {{clock}}',
    },
    closing_soon: {
      name: 'Closing soon',
      headline: 'until {{clock}}',
      caption: 'eat until {{clock}}',
      note: 'Still time for a bite',
      summary: 'Window closes at {{clock}}',
    },
    window_closed: {
      name: 'Window closed',
      headline: 'until {{clock}}',
      caption: 'opens at {{clock}}',
      note: 'Water and tea are fine',
      summary: 'Window opens at {{clock}}',
    },
    low_day: {
      name: 'Low day',
      headline: 'Eat lightly',
      caption: 'until midnight',
      summary: 'Low day until midnight',
    },
    normal_day: {
      name: 'Normal day',
      headline: 'Eat as usual',
      caption: 'No clock to watch',
      summary: 'Normal day',
    },
    off: {
      name: 'Demilune',
      headline: 'Take care',
      caption: 'No clock to watch',
      summary: 'No clock to watch',
    },
    unknown: {
      name: 'Demilune',
      headline: 'Hello again',
      caption: 'Tap to catch up',
      summary: 'Open Demilune to catch up',
    },
    signed_out: {
      name: 'Demilune',
      headline: 'Welcome',
      caption: 'Sign in to begin',
      summary: 'Sign in to Demilune',
    },
  },
  // Android's widget may be read after its state is over, so these replace what speaks of "now".
  stillFaces: {
    eating: { note: 'Window {{from}} – {{to}}' },
    closing_soon: {
      name: 'Window closes',
      eyebrow: 'Window closes',
      headline: 'at {{to}}',
      note: 'Window {{from}} – {{to}}',
    },
    low_day: {
      caption: 'on {{weekday}}',
      note: 'on {{weekday}}',
      summary: 'Low day on {{weekday}}',
    },
    normal_day: {
      caption: 'on {{weekday}}',
      note: 'on {{weekday}}',
      summary: 'Normal day on {{weekday}}',
    },
  },
  withPlan: '{{name}} · {{plan}}',
  thenEat: 'Then eat {{from}} – {{to}}',
  guide: {
    title: 'Fasting widget',
    heading: 'Your fast, at a glance',
    intro: 'It follows your day by itself, and turns amber when your window is about to close.',
    small: 'Small widget: {{summary}}',
    medium: 'Wide widget: {{summary}}',
    how: 'How to add it',
    pin: 'Add to home screen',
    cannotPin: 'This home screen takes widgets only by hand. The steps are on this page.',
    discreet: 'It shows your plan and its times, and never your cycle, weight or meals.',
    places: { homeScreen: 'Home Screen', lockScreen: 'Lock Screen' },
    steps: {
      homeScreen: [
        'Touch and hold an empty part of your Home Screen.',
        'Tap Edit, then Add Widget.',
        'Search for Demilune and choose a size.',
      ],
      lockScreen: [
        'Touch and hold your Lock Screen, then tap Customise.',
        'Tap the space for widgets by the clock.',
        'Choose Demilune, then the ring or the countdown.',
      ],
      android: [
        'Touch and hold an empty part of your home screen.',
        'Tap Widgets and find Demilune.',
        'Drag it into place, and pull its edges to resize it.',
      ],
    },
  },
};
