import ChevronRight from "lucide-react-native/icons/chevron-right"
import MapPin from "lucide-react-native/icons/map-pin"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { IconTile } from "@/components/ui/IconTile"
import { SwipeToDelete } from "@/components/ui/SwipeToDelete"
import { Text } from "@/components/ui/Text"
import { useDeleteAction } from "@/components/ui/useDeleteAction"
import { joinDetails } from "@/lib/i18n/formatters"
import { useFormatters } from "@/lib/i18n/useFormatters"
import { useRootNavigation } from "@/lib/navigation/useRootNavigation"
import type { ListedPlace, PlaceWithDistance } from "@/lib/places/placeOrder"
import { selectCurrentPlace, selectMemoGroup } from "@/lib/store/selectors"
import { useAppStore } from "@/lib/store/useAppStore"
import { HUE_CLASSES } from "@/lib/theme/hues"

import { useDeletePlace } from "./useDeletePlace"

function DistanceLabel({ place, distanceM }: PlaceWithDistance): ReactNode {
  const { t } = useTranslation()
  const distance = useFormatters().formatDistance(distanceM)
  const isCurrent = useAppStore(state => selectCurrentPlace(state)?.place.id === place.id)
  const { subtle, text } = HUE_CLASSES[place.color]

  return isCurrent ? (
    <View className={`rounded-full px-2.5 py-1 ${subtle}`}>
      <Text variant="label" className={text}>
        {joinDetails(t("places.here"), distance)}
      </Text>
    </View>
  ) : (
    <Text variant="control" className="text-muted-foreground">
      {distance}
    </Text>
  )
}

export function PlaceRow({ place, distanceM }: ListedPlace): ReactNode {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const memoCount = useAppStore(state => selectMemoGroup(state, place.id).memos.length)
  const openCount = useAppStore(state => selectMemoGroup(state, place.id).openCount)
  const confirmDeletePlace = useDeletePlace()
  const confirmDelete = (): Promise<boolean> => confirmDeletePlace(place)
  const openEditor = (): void => navigation.navigate("PlaceEditor", { placeId: place.id })
  const deleteActionProps = useDeleteAction(confirmDelete)

  return (
    <SwipeToDelete key={place.id} onDelete={confirmDelete}>
      {isSwiping => (
        <Pressable
          role="button"
          className="flex-row items-center gap-3 py-3.5 pr-3 pl-4 active:bg-muted"
          onPress={isSwiping ? undefined : openEditor}
          {...deleteActionProps}
        >
          <IconTile icon={MapPin} hue={place.color} />
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <View className="grow basis-32">
              <Text variant="strong">{place.name}</Text>
              <Text variant="detail">
                {memoCount === 0
                  ? t("places.noMemos")
                  : joinDetails(
                      t("common.memoCount", { count: memoCount }),
                      t("common.openCount", { count: openCount })
                    )}
              </Text>
            </View>
            {distanceM !== null && <DistanceLabel place={place} distanceM={distanceM} />}
          </View>
          <View className="-ml-1.5 hidden min-[360px]:flex">
            <Icon icon={ChevronRight} size={18} />
          </View>
        </Pressable>
      )}
    </SwipeToDelete>
  )
}
