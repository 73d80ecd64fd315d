import MapPin from "lucide-react-native/icons/map-pin"
import MapPinOff from "lucide-react-native/icons/map-pin-off"
import Plus from "lucide-react-native/icons/plus"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "@/components/ui/Card"
import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import { useFormatters } from "@/lib/i18n/useFormatters"
import { useRootNavigation } from "@/lib/navigation/useRootNavigation"
import type { Place } from "@/lib/places/place"

type Props = { place: Place | null; distanceM: number | null }

export function MemoGroupHeader({ place, distanceM }: Props): ReactNode {
  const { t } = useTranslation()
  const { formatDistance } = useFormatters()
  const navigation = useRootNavigation()
  const color = `${place?.color ?? "warning"}-foreground` as const

  return (
    <Card hasRoundedBottom={false} className="min-h-12 flex-row items-center pt-1 pr-1">
      <View className="w-13 pl-4.5">
        <Icon icon={place ? MapPin : MapPinOff} color={color} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2 py-2">
        <Text role="heading" variant="strong" className="max-w-full">
          {place?.name ?? t("memos.noPlace")}
        </Text>
        {distanceM !== null && <Text variant="detail">{formatDistance(distanceM)}</Text>}
      </View>
      {place && (
        <IconButton
          icon={Plus}
          label={t("memos.addToPlace", { name: place.name })}
          color={color}
          size={22}
          onPress={() => navigation.navigate("MemoEditor", { placeId: place.id })}
        />
      )}
    </Card>
  )
}
