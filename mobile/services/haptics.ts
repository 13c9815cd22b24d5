import * as Haptics from 'expo-haptics';

/** Tells the hand how a scan or a delivery went, while the eyes are on the tickets. */
export const haptics = {
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  failure: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
