const doNothing = async () => {};

// A closed page cannot schedule a notification, so a browser has none.
export const notifications = {
  access: async () => 'unavailable',
  createChannels: doNothing,
  requestPermission: doNothing,
  needsExactAlarms: () => false,
  replaceAll: doNothing,
  clear: doNothing,
  onTap: () => () => {},
};
