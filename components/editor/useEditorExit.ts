import { usePreventRemove } from "@react-navigation/native"
import { useRef } from "react"
import { useTranslation } from "react-i18next"

import { useConfirmation } from "@/lib/confirmation/useConfirmation"
import { useRootNavigation } from "@/lib/navigation/useRootNavigation"

/** Saves or deletes, and returns the function that closes the editor, or null to keep it open. */
type ExitAction = () => Promise<(() => void) | null>

/**
 * Asks "Discard changes?" on Cancel, swipe-down and Android Back while hasChanges is true. Returns
 * a function that runs an ExitAction without that prompt, and only once after a double tap.
 */
export function useEditorExit(hasChanges: boolean): (action: ExitAction) => Promise<void> {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const showConfirmation = useConfirmation()
  const status = useRef<"editing" | "busy" | "closing">("editing")

  async function runExitAction(action: ExitAction): Promise<void> {
    if (status.current !== "editing") return
    status.current = "busy"
    const closeEditor = await action().catch(error => {
      status.current = "editing"
      throw error
    })
    status.current = closeEditor ? "closing" : "editing"
    closeEditor?.()
  }

  usePreventRemove(hasChanges, ({ data }) => {
    const closeEditor = (): void => navigation.dispatch(data.action)
    if (status.current === "closing") return closeEditor()

    void runExitAction(async () => {
      const isConfirmed = await showConfirmation({
        title: t("editor.discardTitle"),
        message: t("editor.discardMessage"),
        confirmLabel: t("editor.discard"),
        cancelLabel: t("editor.keepEditing"),
        isDestructive: true,
      })
      return isConfirmed ? closeEditor : null
    })
  })

  return runExitAction
}
