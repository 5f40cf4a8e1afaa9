const doNothing = async () => {};

// A closed page cannot schedule a notification, so a browser has none.
export const notifications = {
  access: async () => 'unavailable',
  nameChannel: doNothing,
  askForAccess: doNothing,
  replaceAll: doNothing,
  clear: doNothing,
  onTap: () => () => {},
};
