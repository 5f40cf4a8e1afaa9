import { legalCopy } from './legalCopy';

export const settingsCopy = {
  title: 'Settings',
  saved: 'Saved',
  targetLifted: 'Saved. Your target is now {{kg}} kg, the lowest healthy weight for that height.',
  turnedGentle:
    'Saved. At that height your weight is under the healthy range, so gentle mode is on.',
  sections: {
    you: 'You',
    care: 'Peace of mind',
    app: 'The app',
    data: 'Your data',
    about: 'About Demilune {{version}}',
  },
  membership: {
    title: 'Membership',
    free: 'Free · {{left}} of {{limit}} AI uses left today',
    paid: 'Member · {{left}} of {{limit}} AI uses left today',
  },
  profile: { title: 'Profile' },
  goals: {
    title: 'Goals',
    aim: 'Your aim',
    lose: 'Lose weight slowly',
    maintain: 'Stay where I am',
    none: 'No weight goal in gentle mode',
    budget: '{{kcal, number}} kcal a day',
    start: 'Start weight',
    targetHint: 'Leave it empty to go without a target.',
    water: 'Water a day',
  },
  cycle: {
    title: 'Cycle',
    on: 'Tracked',
    off: 'Not tracked',
    detail: 'Periods you have logged are kept, whether this is on or off.',
    lengthHint: 'Used until you have logged three whole cycles.',
    periodDays: 'Usual period length',
  },
  noExclusions: 'Nothing left out',
  gentle: {
    title: 'Gentle mode',
    detail: 'No deficit, no fasting and no weight target',
    staysOn:
      'On for now: going by your height and latest weight, eating less wouldn’t be good for you. A clinician can tell you more.',
    leaveTitle: 'Turn off gentle mode?',
    leaveBody:
      'Fasting and weight goals come back. If you are pregnant or breastfeeding, have had disordered eating or take diabetes medication, talk to a clinician first.',
    leave: 'Turn it off',
  },
  hideNumbers: { title: 'Hide calorie numbers', detail: 'Log as usual, without the figures' },
  reminders: 'Reminders',
  widgets: 'Fasting widget',
  appearance: { title: 'Appearance', system: 'Same as my phone', light: 'Light', dark: 'Dark' },
  units: { title: 'Units', metric: 'Metric: kg, cm, g and ml' },
  ai: {
    title: 'Use AI features',
    detail: 'Sends the photos you choose to be read',
    provider: 'Sends what you choose to a model run by {{provider}}',
  },
  export: { title: 'Export my records', detail: 'As JSON and CSV, without photos' },
  legal: legalCopy,
  issues: { notAdult: 'Demilune is for adults, so we can’t use that year.' },
  problems: {
    stillRestoring: 'Your history is still coming back to this phone. Export once it is all here.',
  },
};
