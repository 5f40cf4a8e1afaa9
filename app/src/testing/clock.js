// Home changes with the hour and the weekday, so every test starts at the moment in jest.config.js.
// Only the date is faked, and it keeps running.
jest.useFakeTimers({
  advanceTimers: 1,
  doNotFake: [
    'hrtime',
    'nextTick',
    'performance',
    'queueMicrotask',
    ...['Timeout', 'Interval', 'Immediate'].flatMap((name) => [`set${name}`, `clear${name}`]),
    ...['AnimationFrame', 'IdleCallback'].flatMap((name) => [`request${name}`, `cancel${name}`]),
  ],
});
