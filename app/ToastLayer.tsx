import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useReducedMotion } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfig } from "react-native-toast-message"

import { ToastBar } from "@/components/ui/ToastBar"
import type { Services } from "@/lib/store/services"
import { useAppStore } from "@/lib/store/useAppStore"
import { TAB_BAR_HEIGHT } from "@/lib/theme/layout"

import { useToastTimeout } from "./useToastTimeout"

const TAB_BAR_GAP = 21

/** The right padding leaves the add button uncovered. */
function ToastStack(): ReactNode {
  const { t } = useTranslation()
  const storageError = useAppStore(state => state.storageError)
  const deletedCount = useAppStore(state => state.deletedMemos.length)
  const undoDelete = useAppStore(state => state.undoDelete)

  return (
    <View pointerEvents="box-none" className="w-full max-w-160 gap-2 pr-23 pl-4">
      {storageError && <ToastBar message={t(`storage.${storageError.code}`)} />}
      {deletedCount > 0 && (
        <ToastBar
          message={t("memos.deleted", { count: deletedCount })}
          action={{ label: t("memos.undo"), onPress: undoDelete }}
        />
      )}
    </View>
  )
}

const TOAST_CONFIG: ToastConfig = { stack: () => <ToastStack /> }

/**
 * The library shows one toast at a time, so an error would replace the undo bar. Both are therefore
 * rows of a single toast, each with its own timeout and with its state in the store.
 */
export function ToastLayer({
  isScreenReaderEnabled,
}: Pick<Services, "isScreenReaderEnabled">): ReactNode {
  const { bottom } = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()
  const storageError = useAppStore(state => state.storageError)
  const deletedMemos = useAppStore(state =>
    state.deletedMemos.length > 0 ? state.deletedMemos : null
  )
  const clearStorageError = useAppStore(state => state.clearStorageError)
  const clearDeletedMemos = useAppStore(state => state.clearDeletedMemos)
  useToastTimeout(storageError, clearStorageError, isScreenReaderEnabled)
  useToastTimeout(deletedMemos, clearDeletedMemos, isScreenReaderEnabled)

  const isVisible = storageError !== null || deletedMemos !== null
  useEffect(() => {
    if (isVisible) Toast.show({ type: "stack" })
    else Toast.hide()
  }, [isVisible])

  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottom + TAB_BAR_HEIGHT + TAB_BAR_GAP}
      autoHide={false}
      swipeable={false}
      animationConfig={isMotionReduced ? { type: "timing", duration: 0 } : undefined}
    />
  )
}
