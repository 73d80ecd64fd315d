import { useTranslation } from "react-i18next"

import { useConfirmation } from "@/lib/confirmation/useConfirmation"
import type { Place } from "@/lib/places/place"
import { useAppStore } from "@/lib/store/useAppStore"

/** Returns a function that confirms with the memo count, and resolves to true if place was deleted. */
export function useDeletePlace(): (place: Place) => Promise<boolean> {
  const { t } = useTranslation()
  const showConfirmation = useConfirmation()
  const deletePlace = useAppStore(state => state.deletePlace)
  const countMemos = useAppStore(state => state.countMemos)

  return async place => {
    const memoCount = countMemos(place.id)
    const isConfirmed = await showConfirmation({
      title: t("places.deleteTitle", { name: place.name }),
      message:
        memoCount > 0
          ? t("places.deleteMessage", { count: memoCount })
          : t("places.deleteMessageNoMemos"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    })
    return isConfirmed && deletePlace(place.id)
  }
}
