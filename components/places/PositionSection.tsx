import LocateFixed from "lucide-react-native/icons/locate-fixed"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ActionRow } from "@/components/ui/ActionRow"
import { Card } from "@/components/ui/Card"
import { IconTile } from "@/components/ui/IconTile"
import { Notice } from "@/components/ui/Notice"
import { Section } from "@/components/ui/Section"
import { Separator } from "@/components/ui/Separator"
import { Text } from "@/components/ui/Text"
import { formatCoordinates, joinDetails } from "@/lib/i18n/formatters"
import { useFormatters } from "@/lib/i18n/useFormatters"
import { calculateDistanceM } from "@/lib/location/distance"
import { type MeasuredPosition, requiresConfirmation } from "@/lib/location/fix"
import type { Place, PlaceColor } from "@/lib/places/place"

import { FixFailureNotice } from "./FixFailureNotice"
import type { DraftFix } from "./useDraftFix"

type Props = { place: Place | undefined; color: PlaceColor; draftFix: DraftFix }

export function PositionSection({ place, color, draftFix }: Props): ReactNode {
  const { t } = useTranslation()
  const { formatAccuracy, formatDistance, formatTime } = useFormatters()
  const { fix, status, updateFix } = draftFix
  const position = fix ?? place
  const isConfirmationRequired = fix !== null && requiresConfirmation(fix)

  function describePosition({ accuracyM }: MeasuredPosition): string {
    const accuracy =
      accuracyM === null ? t("placeEditor.accuracyUnknown") : formatAccuracy(accuracyM)
    if (!fix) return accuracy
    if (!place) return joinDetails(accuracy, formatTime(fix.fixedAt))
    const distance = formatDistance(calculateDistanceM(place, fix))
    return joinDetails(accuracy, t("placeEditor.movesBy", { distance }))
  }

  return (
    <Section title={t("placeEditor.position")}>
      {(position || status === "locating") && (
        <Card>
          <View accessible className="flex-row items-center gap-3 px-4 py-3.5">
            <IconTile icon={LocateFixed} hue={color} isBusy={!position} />
            <View className="flex-1">
              <Text className="font-semibold">
                {position ? formatCoordinates(position) : t("position.locating")}
              </Text>
              <Text variant="detail">
                {position ? describePosition(position) : t("position.locatingMessage")}
              </Text>
            </View>
          </View>
          {(place || isConfirmationRequired) && (
            <>
              <Separator inset="text" />
              <ActionRow
                icon={RefreshCw}
                label={t("placeEditor.updatePosition")}
                hue={color}
                isBusy={status === "locating"}
                onPress={updateFix}
              />
            </>
          )}
        </Card>
      )}
      {status === "failed" && <FixFailureNotice onRetry={updateFix} />}
      {isConfirmationRequired && (
        <Notice icon={TriangleAlert} hue="warning" message={t("placeEditor.approximateWarning")} />
      )}
    </Section>
  )
}
