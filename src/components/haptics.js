import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";

/** For a key, a lifted tile or a drop. */
export function playLightHaptic() {
  return impactAsync(ImpactFeedbackStyle.Light);
}

export function playErrorHaptic() {
  return notificationAsync(NotificationFeedbackType.Error);
}
