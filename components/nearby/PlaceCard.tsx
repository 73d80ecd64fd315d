import MapPin from "lucide-react-native/icons/map-pin"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useFormatters } from "@/lib/i18n/useFormatters"
import type { PlaceWithDistance } from "@/lib/places/placeOrder"
import { selectMemoGroup } from "@/lib/store/selectors"
import { useAppStore } from "@/lib/store/useAppStore"
import { HUE_CLASSES } from "@/lib/theme/hues"

import { FixStatus } from "./FixStatus"

const RING_CLASSES = ["size-56", "size-42", "size-28"]

/** A longer name takes a smaller font size, and the width of the pin icon. */
const MAX_LARGE_NAME_LENGTH = 12

export function PlaceCard({ place, distanceM }: PlaceWithDistance): ReactNode {
  const { t } = useTranslation()
  const { formatDistance } = useFormatters()
  const openCount = useAppStore(state => selectMemoGroup(state, place.id).openCount)
  const { base, shadow } = HUE_CLASSES[place.color]
  const isNameLong = place.name.length > MAX_LARGE_NAME_LENGTH
  const variant = isNameLong ? "heading" : "title"

  return (
    <View className={`rounded-hero pb-[5px] ${shadow}`}>
      <View className={`overflow-hidden rounded-hero pt-4 pr-2 pb-1 pl-5 ${base}`}>
        <View aria-hidden className="absolute top-6 right-8 size-12 items-center justify-center">
          {RING_CLASSES.map(size => (
            <View key={size} className={`absolute rounded-full opacity-25 ${size} ${shadow}`} />
          ))}
          <View>{!isNameLong && <Icon icon={MapPin} color="white" size={38} />}</View>
        </View>
        <View className={`gap-0.5 pb-2 ${isNameLong ? "pr-3" : "pr-19"}`}>
          <Text role="heading" variant={variant} className="text-white">
            {place.name}
            <Text variant={variant} className="font-normal text-white">
              {`\u00a0· ${formatDistance(distanceM)}`}
            </Text>
          </Text>
          <Text className="font-semibold text-white">
            {openCount > 0 ? t("nearby.thingsToDo", { count: openCount }) : t("nearby.nothingToDo")}
          </Text>
        </View>
        <FixStatus color="white" />
      </View>
    </View>
  )
}
