import * as Haptics from 'expo-haptics';

export const tapFeedback = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);

export const selectionFeedback = () => Haptics.selectionAsync();

export const doneFeedback = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
