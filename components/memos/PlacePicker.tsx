import ChevronDown from "lucide-react-native/icons/chevron-down"
import MapPin from "lucide-react-native/icons/map-pin"
import MapPinPlus from "lucide-react-native/icons/map-pin-plus"
import { Fragment, type ReactNode, useState, useTransition } from "react"
import { type Control, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { FieldFooter } from "@/components/editor/FieldFooter"
import { ActionRow } from "@/components/ui/ActionRow"
import { Card } from "@/components/ui/Card"
import { Icon } from "@/components/ui/Icon"
import { RadioRow } from "@/components/ui/RadioRow"
import { Section } from "@/components/ui/Section"
import { Separator } from "@/components/ui/Separator"
import { useFormatters } from "@/lib/i18n/useFormatters"
import type { MemoDraft } from "@/lib/memos/memo"
import { useRootNavigation } from "@/lib/navigation/useRootNavigation"
import { limitPlaces } from "@/lib/places/placeOrder"
import { selectListedPlaces } from "@/lib/store/selectors"
import { useAppStore } from "@/lib/store/useAppStore"

const COLLAPSED_PLACE_COUNT = 4

type Props = { control: Control<MemoDraft> }

export function PlacePicker({ control }: Props): ReactNode {
  const { t } = useTranslation()
  const { formatDistance } = useFormatters()
  const navigation = useRootNavigation()
  const places = useAppStore(selectListedPlaces)
  const {
    field: { value: selectedPlaceId, onChange },
    fieldState: { error },
  } = useController({ control, name: "placeId" })
  const [isExpanded, setIsExpanded] = useState(false)
  // Hundreds of rows render in a transition, which does not block input.
  const [isExpanding, startTransition] = useTransition()
  const shownPlaces = isExpanded
    ? places
    : limitPlaces(places, COLLAPSED_PLACE_COUNT, selectedPlaceId)

  function selectPlace(placeId: string): void {
    onChange(placeId)
    setIsExpanded(false)
  }

  return (
    <Section title={t("memoEditor.place")}>
      <FieldFooter error={error} />
      <Card role="radiogroup" aria-label={t("memoEditor.place")}>
        {shownPlaces.map(({ place, distanceM }) => (
          <Fragment key={place.id}>
            <RadioRow
              label={place.name}
              detail={distanceM === null ? undefined : formatDistance(distanceM)}
              leading={<Icon icon={MapPin} color={`${place.color}-foreground`} />}
              hue={place.color}
              isSelected={place.id === selectedPlaceId}
              onPress={() => selectPlace(place.id)}
            />
            <Separator inset="icon" />
          </Fragment>
        ))}
        {shownPlaces.length < places.length && (
          <>
            <ActionRow
              icon={ChevronDown}
              label={t("memoEditor.allPlaces", { count: places.length })}
              isBusy={isExpanding}
              onPress={() => startTransition(() => setIsExpanded(true))}
            />
            <Separator inset="icon" />
          </>
        )}
        <ActionRow
          icon={MapPinPlus}
          label={t("memoEditor.createPlace")}
          hue="teal"
          onPress={() => navigation.navigate("PlaceEditor", { returnsToMemoEditor: true })}
        />
      </Card>
    </Section>
  )
}
