import { createContext, use } from "react"
import { useTranslation } from "react-i18next"

import type { ConfirmationOptions, ShowConfirmation } from "./confirmation"

export const ConfirmationContext = createContext<ShowConfirmation | null>(null)

type Options = Omit<ConfirmationOptions, "cancelLabel"> & { cancelLabel?: string }

/** Returns the injected showConfirmation, with "Cancel" as the default cancelLabel. */
export function useConfirmation(): (options: Options) => Promise<boolean> {
  const { t } = useTranslation()
  const showConfirmation = use(ConfirmationContext)
  if (!showConfirmation) throw new Error("useConfirmation requires a ConfirmationContext provider")
  return options => showConfirmation({ cancelLabel: t("common.cancel"), ...options })
}
