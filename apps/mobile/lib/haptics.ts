import * as Haptics from 'expo-haptics';

export const haptics = {
  tap: (): void => void Haptics.selectionAsync(),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
