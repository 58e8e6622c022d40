import * as Haptics from 'expo-haptics';

// A phone with no motor refuses, and nothing depends on the buzz.
const ignore = (): void => {};

export const haptics = {
  tap: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  success: (): void =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
  error: (): void =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignore),
};
