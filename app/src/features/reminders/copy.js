export const reminderCopy = {
  channels: {
    fasting: 'Fasting reminders',
    logging: 'Logging reminders',
    silent: 'Silent reminders at night',
  },
  // A reminder may arrive an hour late and be read later still, so none says "now".
  messages: {
    windowOpens: {
      title: 'Your window opened at {{opens}}',
      body: 'It closes at {{closes}}. Enjoy your food.',
    },
    closingSoon: {
      title: 'Your window closes at {{closes}}',
      body: 'If you’re hungry, do eat, even if it runs a little late.',
    },
    windowCloses: {
      title: 'Your window closed at {{closes}}',
      body: 'Start your fast whenever you’re ready.',
    },
    targetReached: {
      title: 'You reached your {{hours}}-hour goal at {{clock}}',
      body: 'Eat when you’re ready, and end your fast when you do.',
    },
    weighIn: { title: 'A weigh-in, if you like', body: 'Any day is fine to skip.' },
    drink: { title: 'Fancy a glass of water?', body: 'Tap to add what you’ve had.' },
    logMeal: { title: 'Anything to log?', body: 'A photo or a few words will do.' },
  },
  bodies: {
    eatUntil: 'Eat when you’re ready. Your window closes at {{closes}}.',
    fastIsOpen: 'Your fast is past its goal and still open. Do eat, and tap to end it.',
    noFastFollows: 'There’s no fast to start this time.',
  },
  sections: { fasting: 'Fasting', logging: 'Logging' },
  switches: {
    remindWindowOpens: { title: 'Window opens', detail: 'When it’s time to eat' },
    remindClosingSoon: { title: 'Closing soon', detail: '30 minutes before it closes' },
    remindWindowCloses: { title: 'Window closes', detail: 'When you can start a fast' },
    remindTargetReached: { title: 'Goal reached', detail: 'When your fast is complete' },
    remindLogMeal: { title: 'Log a meal', detail: 'Twice a day, skipped if you’ve logged' },
    remindWater: { title: 'Drink water', detail: 'Three times a day, skipped after a drink' },
    remindWeighIn: { title: 'Weigh in', detail: 'Skipped once you’ve weighed in' },
  },
  weighIn: {
    title: 'Weigh-in time',
    daily: 'Every day',
    clock: 'Remind me at',
    silent: 'At this hour it arrives without a sound, unless your window is open.',
    days: 'On these days',
    noDay: 'Choose at least one day.',
  },
  access: {
    askable: 'To send these, Demilune needs your permission.',
    blocked: 'Notifications for Demilune are off in your phone’s settings, so none will arrive.',
    unavailable: 'Reminders arrive on your phone. What you choose here applies there.',
    allow: 'Allow notifications',
    openSettings: 'Open phone settings',
  },
  exact: {
    title: 'Get reminders on time',
    detail: 'Android may deliver them up to an hour late unless “Alarms & reminders” is allowed.',
    open: 'Open the setting',
    later: 'Not now',
  },
  paused: {
    gentle: 'Fasting is off in gentle mode, so these are paused.',
    weekly: '5:2 has no eating window, so these are paused until you choose a daily plan.',
  },
  quiet: 'None makes a sound between {{from}} and {{to}}, unless your window is open then.',
  discreet: 'A reminder never gives your weight or mentions your cycle.',
};
