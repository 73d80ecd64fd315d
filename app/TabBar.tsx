import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import ListChecks from "lucide-react-native/icons/list-checks"
import MapPin from "lucide-react-native/icons/map-pin"
import Navigation from "lucide-react-native/icons/navigation"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { TabButton } from "@/components/ui/TabButton"
import type { TabParamList } from "@/lib/navigation/routes"
import { selectNearbyOpenCount } from "@/lib/store/selectors"
import { useAppStore } from "@/lib/store/useAppStore"
import { TAB_BAR_HEIGHT } from "@/lib/theme/layout"

type TabProps = { label: string; isSelected: boolean; onPress: () => void }

/** Replaces the navigator's own bar, whose badge cuts off four-digit counts. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation()
  const openCount = useAppStore(selectNearbyOpenCount)
  const memoCount = useAppStore(appState => appState.memos.length)

  function openTab(name: keyof TabParamList): void {
    // On this event the active tab's list scrolls to its top.
    const target = state.routes.find(route => route.name === name)?.key
    navigation.emit({ type: "tabPress", target, canPreventDefault: true })
    navigation.navigate(name)
  }

  function getTabProps(name: keyof TabParamList): TabProps {
    return {
      label: t(`tabs.${name}`),
      isSelected: state.routes[state.index]?.name === name,
      onPress: () => openTab(name),
    }
  }

  return (
    <View className="border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
      <View
        role="tablist"
        className="w-full max-w-160 flex-row self-center"
        style={{ height: TAB_BAR_HEIGHT }}
      >
        <TabButton
          {...getTabProps("Nearby")}
          icon={Navigation}
          badge={{
            count: openCount,
            label: t("common.openCount", { count: openCount }),
            variant: "accent",
          }}
        />
        <TabButton
          {...getTabProps("Memos")}
          icon={ListChecks}
          badge={{
            count: memoCount,
            label: t("common.memoCount", { count: memoCount }),
            variant: "neutral",
          }}
        />
        <TabButton {...getTabProps("Places")} icon={MapPin} />
      </View>
    </View>
  )
}
