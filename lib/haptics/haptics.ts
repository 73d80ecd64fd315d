import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics"
import { Platform } from "react-native"

// On Android, impactAsync and selectionAsync drive the vibrator directly and so ignore the system's
// touch feedback setting.

export function playImpactHaptic(): void {
  if (Platform.OS === "android") void performAndroidHapticsAsync(AndroidHaptics.Context_Click)
  else void impactAsync(ImpactFeedbackStyle.Light)
}

export function playSelectionHaptic(): void {
  if (Platform.OS === "android") void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
  else void selectionAsync()
}
