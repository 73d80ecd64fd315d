import type { ReactNode } from "react"
import { Modal, View } from "react-native"
import { create } from "zustand"

import { Text } from "@/components/ui/Text"
import { TextButton } from "@/components/ui/TextButton"
import type { ConfirmationOptions } from "@/lib/confirmation/confirmation"

type Request = ConfirmationOptions & { resolve: (isConfirmed: boolean) => void }

const useDialogState = create<{ request: Request | null }>(() => ({ request: null }))

export function showBrowserConfirmation(options: ConfirmationOptions): Promise<boolean> {
  return new Promise(resolve => useDialogState.setState({ request: { ...options, resolve } }))
}

/** Replaces the native alert in the browser preview. */
export function BrowserDialog(): ReactNode {
  const request = useDialogState(state => state.request)
  if (!request) return null

  function closeDialog(isConfirmed: boolean): void {
    useDialogState.setState({ request: null })
    request?.resolve(isConfirmed)
  }

  return (
    <Modal transparent onRequestClose={() => closeDialog(false)}>
      <View className="flex-1 items-center justify-center bg-black/50 p-6">
        <View className="w-full max-w-85 gap-2 rounded-hero bg-card px-6 pt-6 pb-3">
          <Text variant="strong">{request.title}</Text>
          <Text className="text-muted-foreground">{request.message}</Text>
          <View className="flex-row flex-wrap justify-end gap-x-4 pt-1">
            <TextButton
              label={request.cancelLabel}
              labelClassName="text-muted-foreground"
              onPress={() => closeDialog(false)}
            />
            <TextButton
              label={request.confirmLabel}
              labelClassName={
                request.isDestructive ? "text-destructive-foreground" : "text-teal-foreground"
              }
              onPress={() => closeDialog(true)}
            />
          </View>
        </View>
      </View>
    </Modal>
  )
}
