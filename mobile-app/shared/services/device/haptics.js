import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

// A phone without a vibration motor refuses, and nothing depends on it.
const buzz = (kind) => notificationAsync(kind).catch(() => {});

export const buzzSuccess = () => buzz(NotificationFeedbackType.Success);
export const buzzError = () => buzz(NotificationFeedbackType.Error);
