import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "./Text"
import { TextButton } from "./TextButton"
import { useAnnouncement } from "./useAnnouncement"

type Props = { message: string; action?: { label: string; onPress: () => void } }

export function ToastBar({ message, action }: Props): ReactNode {
  useAnnouncement(message)
  return (
    <View className="min-h-14 flex-row flex-wrap content-center items-center justify-end gap-x-2 rounded-button bg-foreground py-1.5 pr-3.5 pl-4.5">
      <Text variant="control" className="grow basis-18 py-1 text-background">
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          labelClassName="font-bold text-background underline"
          // The toast's container captures any move above 2 points, even with swipeable={false}.
          isCancelable={false}
          onPress={action.onPress}
        />
      )}
    </View>
  )
}
