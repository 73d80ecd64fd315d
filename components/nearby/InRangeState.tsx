import type { ReactNode } from "react"
import { View } from "react-native"

import { FadeOnChange } from "@/components/ui/FadeOnChange"
import { selectShownPlace } from "@/lib/store/selectors"
import { useAppStore } from "@/lib/store/useAppStore"

import { PlaceCard } from "./PlaceCard"
import { PlaceChips } from "./PlaceChips"
import { PlaceMemoList } from "./PlaceMemoList"

export function InRangeState(): ReactNode {
  const shownPlace = useAppStore(selectShownPlace)
  if (!shownPlace) return null
  const { place, distanceM } = shownPlace

  return (
    <FadeOnChange value={place.id}>
      <PlaceMemoList place={place}>
        <View className="gap-3 pb-3">
          <PlaceCard place={place} distanceM={distanceM} />
          <PlaceChips shownPlaceId={place.id} />
        </View>
      </PlaceMemoList>
    </FadeOnChange>
  )
}
