import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device without a haptic engine rejects; the action itself has still succeeded.
const ignoreError = () => {};

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreError);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
}

export function playErrorHaptic(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(ignoreError);
}
