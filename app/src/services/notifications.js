import * as Notifications from 'expo-notifications';

const CHANNEL = 'fasting';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

const accessOf = ({ granted, canAskAgain }) => {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
};

const isSame = (wanted, { identifier, content }) =>
  wanted.id === identifier &&
  wanted.at === content.data?.at &&
  wanted.title === content.title &&
  wanted.body === content.body;

const schedule = ({ id, at, title, body }) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { at } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: CHANNEL,
    },
  });

export const notifications = {
  /** 'granted', 'askable' or 'blocked', which only the phone's settings can change. */
  access: async () => accessOf(await Notifications.getPermissionsAsync()),

  /** Android lists notifications under this name, and asks for no permission until it has one. */
  nameChannel: (name) =>
    Notifications.setNotificationChannelAsync(CHANNEL, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
      showBadge: false,
    }),

  askForAccess: () =>
    Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),

  /** Leaves exactly these `{ id, at, title, body }` to come, touching only those that differ. */
  async replaceAll(wanted) {
    const held = await Notifications.getAllScheduledNotificationsAsync();
    // One that is already due is only late, as Android allows, and is left to arrive.
    const isDue = ({ content }) => content.data?.at <= Date.now();
    const stale = held.filter((old) => !isDue(old) && !wanted.some((one) => isSame(one, old)));
    const missing = wanted.filter((one) => !held.some((old) => isSame(one, old)));
    await Promise.all(
      stale.map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
    );
    await Promise.all(missing.map(schedule));
  },

  /** Removes those to come and those on show. */
  clear: () =>
    Promise.all([
      Notifications.cancelAllScheduledNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
    ]),

  /** Reports each tap once, the one that opened the app included. Gives an unsubscribe. */
  onTap(listener) {
    const report = () => {
      Notifications.clearLastNotificationResponse();
      listener();
    };
    if (Notifications.getLastNotificationResponse()) report();
    const taps = Notifications.addNotificationResponseReceivedListener(report);
    return () => taps.remove();
  },
};
