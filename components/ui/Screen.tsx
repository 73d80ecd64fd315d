import type { ReactNode } from "react"
import { Platform, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

type Props = { isModal?: boolean; children: ReactNode }

/** Keeps children below the status bar and at most 640 points wide. */
export function Screen({ isModal = false, children }: Props): ReactNode {
  const { top, left, right } = useSafeAreaInsets()
  // iOS presents a modal as a sheet that starts below the status bar.
  const paddingTop = isModal && Platform.OS === "ios" ? 0 : top

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop, paddingLeft: left, paddingRight: right }}
    >
      <View className="w-full max-w-160 flex-1 self-center pt-3">{children}</View>
    </View>
  )
}
