export const reminderCopy = {
  channel: 'Fasting reminders',
  messages: {
    windowOpens: {
      title: 'Your eating window is open',
      body: 'It’s open until {{closes}}. Enjoy.',
    },
    closingSoon: {
      title: 'Your window closes at {{closes}}',
      body: 'If you’re hungry, there’s still time for something.',
    },
    windowCloses: {
      title: 'Your window closed at {{closes}}',
      body: 'Start your fast whenever you’re ready.',
    },
    targetReached: {
      title: 'You’ve reached your {{hours}}-hour goal',
      body: 'Time to eat. End your fast when you do.',
    },
  },
  eatUntil: 'Time to eat. Your window is open until {{closes}}.',
  switches: {
    remindWindowOpens: { title: 'Window opens', detail: 'When it’s time to eat' },
    remindClosingSoon: { title: 'Closing soon', detail: '30 minutes before it closes' },
    remindWindowCloses: { title: 'Window closes', detail: 'When you can start a fast' },
    remindTargetReached: { title: 'Goal reached', detail: 'When your fast is complete' },
  },
  access: {
    askable: 'To send these, Demilune needs your permission.',
    blocked: 'Notifications for Demilune are off in your phone’s settings, so none will arrive.',
    unavailable: 'Reminders arrive on your phone. What you choose here applies there.',
    allow: 'Allow notifications',
    openSettings: 'Open phone settings',
  },
  resting: {
    gentle: 'Fasting is off in gentle mode, so these are resting.',
    weekly: '5:2 has no eating window, so these rest until you choose a daily plan.',
  },
  discreet: 'A reminder gives only times. It never mentions your cycle or your weight.',
};
