export const onboardingCopy = {
  progress: 'Step {{step}} of {{steps}}',
  signOut: 'Sign out',
  about: {
    title: 'Welcome. Let’s start with you.',
    body: 'A few short questions, and you’ll have a plan that fits. You can change any answer later.',
    why: 'Your age goes into your daily budget.',
  },
  highlights: {
    meals: { title: 'Photograph a meal', detail: 'See its calories and nutrients' },
    labels: { title: 'Scan a label', detail: 'Find hidden sugars and additives' },
    fasting: { title: 'Fast at your own pace', detail: 'On a plan that can follow your cycle' },
    privacy: { title: 'Your records stay yours', detail: 'Read what we keep, and why' },
  },
  eighteen: {
    title: 'Have you turned 18?',
    body: 'Demilune is made for adults.',
    yes: 'Yes, I’m 18',
    no: 'Not yet',
  },
  minor: {
    title: 'Demilune is for adults',
    body: 'Your body is still growing, and calorie budgets and fasting aren’t made for that. If food or weight is on your mind, a doctor or someone you trust is a good place to start. We haven’t kept your answers.',
    mistyped: 'I mistyped my year',
  },
  body: {
    title: 'Your height and weight',
    body: 'They tell us how much energy you need. They are only numbers, and they stay private.',
    weight: 'Current weight',
    roughly: 'A rough figure is fine. There is no need to weigh yourself now.',
  },
  care: {
    title: 'Do any of these apply?',
    body: 'Pregnant or breastfeeding, a history of disordered eating, or medication for diabetes.',
    yes: 'Yes, one does',
    yesDetail: 'Turns on gentle mode: no deficit, no fasting and no weight target.',
    no: 'None of these',
    skip: 'Skip this question',
    privacy: 'We store only whether gentle mode is on, never why.',
  },
  goal: {
    title: 'What weight feels right for you?',
    body: 'There is no deadline. Staying where you are is a fine goal too.',
    stay: 'Stay at {{kg}} kg',
  },
  activity: {
    title: 'How much do you move?',
    body: 'Think of an ordinary week, not your best one.',
  },
  plan: {
    title: 'Pick a fasting rhythm',
    body: 'If you are new to fasting, 14:10 is an easy start.',
  },
  cycle: {
    title: 'Follow your cycle?',
    body: 'Demilune can ease your plan during your period and the three days before it.',
    calendarBody: 'Demilune can keep a calendar of your periods and say when the next is likely.',
    lastStart: 'Last period started',
    knowsLastStart: 'I know when my last period started',
  },
  budget: {
    title: 'Your plan is ready',
    eyebrow: 'Your daily budget',
    unit: 'kcal a day',
    balance: {
      under:
        'A little under what your body uses, and never below 1,200. It is a guide, not a test.',
      level: 'Enough to meet your needs, with no deficit.',
      over: 'Demilune never sets a budget below 1,200, so yours has no deficit.',
    },
    lowDays: 'Two low days a week, of {{kcal, number}} kcal each.',
    target: 'Target {{kg}} kg',
    targetDetail: 'No deadline. Change it whenever you like.',
    start: 'Open Demilune',
  },
  fields: {
    birthYear: 'Year of birth',
    height: 'Height',
    tracking: 'Track my cycle',
    cycleDays: 'Usual cycle length',
    days: 'days',
  },
  clinician:
    'Gentle mode is on. A doctor, midwife or dietitian can tell you what is right for you now.',
  issues: {
    notAYear: 'Enter the year you were born in four digits, such as 1998.',
    targetTooLow:
      'That is below a healthy weight for your height. The lowest we can set is {{lowestKg}} kg.',
    chooseOne: 'Choose one to go on.',
    futureStart: 'That date hasn’t come yet. Pick the day your last period began.',
  },
};
