import { Alert } from "react-native"

import type { ConfirmationOptions } from "./confirmation"

export function showNativeConfirmation(options: ConfirmationOptions): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, isDestructive } = options
  return new Promise(resolve => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? "destructive" : "default",
          onPress: () => resolve(true),
        },
      ],
      // Android Back and a tap outside the dialog call onDismiss instead of a button's onPress.
      { cancelable: true, onDismiss: () => resolve(false) }
    )
  })
}
