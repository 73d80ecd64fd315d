import { useTranslation } from "react-i18next"
import type { PressableProps } from "react-native"

type DeleteActionProps = Pick<PressableProps, "accessibilityActions" | "onAccessibilityAction">

/** Returns the props that give screen reader users an alternative to the swipe. */
export function useDeleteAction(onDelete: () => void): DeleteActionProps {
  const { t } = useTranslation()
  return {
    accessibilityActions: [{ name: "delete", label: t("common.delete") }],
    onAccessibilityAction: event => {
      if (event.nativeEvent.actionName === "delete") onDelete()
    },
  }
}
