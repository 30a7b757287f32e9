// Feedback is optional: a device without a vibration motor rejects, which is not an error.
import * as Haptics from 'expo-haptics';

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(() => {});
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {});
}
