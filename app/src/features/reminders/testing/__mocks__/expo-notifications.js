// Jest takes this for expo-notifications in every test, since that library ships no mock.
import { centre } from '../notificationCentre';

export const AndroidImportance = { LOW: 4, DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;

export const getPermissionsAsync = async () => centre.permission;

export async function requestPermissionsAsync() {
  centre.timesAsked += 1;
  centre.permission = { granted: centre.grantsPermission, canAskAgain: true };
  return centre.permission;
}

export const getAllScheduledNotificationsAsync = async () => [...centre.scheduled.values()];

export async function scheduleNotificationAsync(request) {
  centre.timesScheduled += 1;
  centre.scheduled.set(request.identifier, request);
  return request.identifier;
}

export const cancelScheduledNotificationAsync = async (id) => centre.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => centre.scheduled.clear();
export const dismissAllNotificationsAsync = async () => centre.presented.splice(0);

export const getLastNotificationResponse = () => centre.lastTap;

export function clearLastNotificationResponse() {
  centre.lastTap = null;
}

export function addNotificationResponseReceivedListener(listener) {
  centre.tapListeners.add(listener);
  return { remove: () => centre.tapListeners.delete(listener) };
}
