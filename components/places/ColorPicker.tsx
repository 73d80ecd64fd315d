import Check from "lucide-react-native/icons/check"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Card } from "@/components/ui/Card"
import { Icon } from "@/components/ui/Icon"
import { RaisedPressable } from "@/components/ui/RaisedPressable"
import { Section } from "@/components/ui/Section"
import { playSelectionHaptic } from "@/lib/haptics/haptics"
import { PLACE_COLORS, type PlaceColor } from "@/lib/places/place"

type Props = { value: PlaceColor; onChange: (color: PlaceColor) => void }

export function ColorPicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation()

  function selectColor(color: PlaceColor): void {
    playSelectionHaptic()
    onChange(color)
  }

  return (
    <Section title={t("placeEditor.color")}>
      <Card
        role="radiogroup"
        aria-label={t("placeEditor.color")}
        className="flex-row justify-between px-2 py-3"
      >
        {PLACE_COLORS.map(color => (
          <RaisedPressable
            key={color}
            role="radio"
            aria-label={t(`colors.${color}`)}
            aria-checked={color === value}
            hue={color}
            className="max-w-14 flex-1 px-1"
            radiusClassName="rounded-control"
            faceClassName="h-10"
            onPress={() => selectColor(color)}
          >
            {color === value && <Icon icon={Check} color="white" strokeWidth={3} />}
          </RaisedPressable>
        ))}
      </Card>
    </Section>
  )
}
