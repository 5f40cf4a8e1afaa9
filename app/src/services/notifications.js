import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const ANDROID_12 = 31;
const SILENT_CHANNEL = 'silent';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Android drops an app's alarms when it is force-stopped or loses exact alarms, and an alarm keeps
// the precision that it was set with. The library lists them regardless, so each start sets all again.
let mustResetAlarms = Platform.OS === 'android';

const permissionOf = ({ granted, canAskAgain }) => {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
};

const isSame = (wanted, { identifier, content }) =>
  wanted.id === identifier &&
  wanted.at === content.data?.at &&
  wanted.silent === content.data.silent &&
  wanted.title === content.title &&
  wanted.body === content.body;

const schedule = ({ id, at, kind, channel, silent, title, body }) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: !silent,
      interruptionLevel: silent ? 'passive' : 'active',
      data: { at, kind, silent },
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: silent ? SILENT_CHANNEL : channel,
    },
  });

function createChannel([id, name]) {
  const { LOW, DEFAULT } = Notifications.AndroidImportance;
  const importance = id === SILENT_CHANNEL ? LOW : DEFAULT;
  return Notifications.setNotificationChannelAsync(id, { name, importance, showBadge: false });
}

export const notifications = {
  /** 'granted', 'askable' or 'blocked', which only the phone's settings can change. */
  access: async () => permissionOf(await Notifications.getPermissionsAsync()),

  /** Takes names by channel id, 'silent' included. Android asks for no permission until it has one. */
  createChannels: (names) => Promise.all(Object.entries(names).map(createChannel)),

  requestPermission: () =>
    Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),

  /** Whether this phone may deliver up to an hour late unless she allows exact alarms. */
  needsExactAlarms: () => Platform.OS === 'android' && Platform.Version >= ANDROID_12,

  /** Resolves when she is back from the phone's switch. No library of ours can read her answer. */
  async askForExactAlarms() {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${applicationId}`,
    });
    mustResetAlarms = true;
  },

  /**
   * Leaves exactly these `{ id, at, kind, channel, silent, title, body }` to come, touching only
   * those that differ. One whose time has passed is kept if the phone is late with it, and never added.
   */
  async replaceAll(wanted) {
    const scheduled = await Notifications.getAllScheduledNotificationsAsync();
    const isSet = (one) => !mustResetAlarms && scheduled.some((old) => isSame(one, old));
    const stale = scheduled.filter((old) => !wanted.some((one) => isSame(one, old)));
    await Promise.all(
      stale.map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
    );
    await Promise.all(wanted.filter((one) => one.at > Date.now() && !isSet(one)).map(schedule));
    mustResetAlarms = false;
  },

  /** Removes those to come and those on show. */
  clear: () =>
    Promise.all([
      Notifications.cancelAllScheduledNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
    ]),

  /** Reports the `kind` of each tap once, the one that opened the app included. Gives an unsubscribe. */
  onTap(listener) {
    const report = ({ notification }) => {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data?.kind);
    };
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) report(launchedBy);
    const taps = Notifications.addNotificationResponseReceivedListener(report);
    return () => taps.remove();
  },
};
