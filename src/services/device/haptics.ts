import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEffect } from '@/services/services';

const IOS_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** These follow the system's touch feedback setting, and exist in every supported Android version. */
const ANDROID_EFFECTS: Record<HapticEffect, Haptics.AndroidHaptics> = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  impact: Haptics.AndroidHaptics.Long_Press,
  success: Haptics.AndroidHaptics.Context_Click,
};

export function playDeviceHaptic(effect: HapticEffect): void {
  if (Platform.OS === 'android') void Haptics.performAndroidHapticsAsync(ANDROID_EFFECTS[effect]);
  else void IOS_PLAYERS[effect]();
}
