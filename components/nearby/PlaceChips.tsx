import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, Pressable, View } from "react-native"

import { Text } from "@/components/ui/Text"
import { playSelectionHaptic } from "@/lib/haptics/haptics"
import { useFormatters } from "@/lib/i18n/useFormatters"
import type { PlaceWithDistance } from "@/lib/places/placeOrder"
import { selectPlacesInRange } from "@/lib/store/selectors"
import { useAppStore } from "@/lib/store/useAppStore"
import { HUE_CLASSES } from "@/lib/theme/hues"

function PlaceChip({
  place,
  distanceM,
  isSelected,
}: PlaceWithDistance & { isSelected: boolean }): ReactNode {
  const { formatDistance } = useFormatters()
  const setSelectedPlace = useAppStore(state => state.setSelectedPlace)
  const { base, subtle, text } = HUE_CLASSES[place.color]

  function selectPlace(): void {
    playSelectionHaptic()
    setSelectedPlace(place.id)
  }

  return (
    <Pressable
      role="radio"
      aria-label={place.name}
      accessibilityValue={{ text: formatDistance(distanceM) }}
      aria-checked={isSelected}
      className={`min-h-11 max-w-60 flex-row items-center gap-2 rounded-full px-3.5 active:opacity-60 ${isSelected ? subtle : "bg-card"}`}
      onPress={selectPlace}
    >
      <View className={`size-2.5 rounded-full ${base}`} />
      <Text variant="control" numberOfLines={1} className={`shrink ${isSelected ? text : ""}`}>
        {place.name}
      </Text>
      {!isSelected && (
        <Text variant="control" className="font-normal text-muted-foreground">
          {formatDistance(distanceM)}
        </Text>
      )}
    </Pressable>
  )
}

/** Lists the places in range, nearest first, if there are at least two. */
export function PlaceChips({ shownPlaceId }: { shownPlaceId: string }): ReactNode {
  const { t } = useTranslation()
  const places = useAppStore(selectPlacesInRange)
  if (places.length < 2) return null

  return (
    // FlatList takes its height from its rows, which grow with the system's text size.
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t("tabs.Places")}
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
      showsHorizontalScrollIndicator={false}
      initialNumToRender={5}
      windowSize={3}
      data={places}
      keyExtractor={({ place }) => place.id}
      renderItem={({ item }) => <PlaceChip {...item} isSelected={item.place.id === shownPlaceId} />}
    />
  )
}
