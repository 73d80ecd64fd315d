import type { ReactElement } from "react"
import { RefreshControl, type RefreshControlProps } from "react-native"

import { usePendingAction } from "@/components/ui/usePendingAction"
import { useAppStore } from "@/lib/store/useAppStore"
import { useColors } from "@/lib/theme/colors"

/** Returns an element and not a component, because Android's ScrollView clones and wraps it. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const colors = useColors()
  const { isPending, runAction } = usePendingAction(useAppStore(state => state.requestFixByUser))
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={runAction}
      tintColor={colors["teal-foreground"]}
      colors={[colors["teal-foreground"]]}
      progressBackgroundColor={colors.card}
    />
  )
}
