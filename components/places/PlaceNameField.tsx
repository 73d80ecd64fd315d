import { type ReactNode, useRef, useState } from "react"
import { useController, type UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { FieldFooter } from "@/components/editor/FieldFooter"
import { Section } from "@/components/ui/Section"
import { TextInput } from "@/components/ui/TextInput"
import type { Coordinates } from "@/lib/location/distance"
import { MAX_PLACE_NAME_LENGTH, type PlaceColor } from "@/lib/places/place"
import type { PlaceFormValues } from "@/lib/places/placeForm"
import { HUE_CLASSES } from "@/lib/theme/hues"

import { useNameSuggestion } from "./useNameSuggestion"

type Props = {
  form: UseFormReturn<PlaceFormValues>
  color: PlaceColor
  /** The position to suggest a name for, or null for no suggestion. */
  coordinates: Coordinates | null
}

export function PlaceNameField({
  form: { control, resetField },
  color,
  coordinates,
}: Props): ReactNode {
  const { t } = useTranslation()
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: "name" })
  const [isFocused, setIsFocused] = useState(false)
  const hasTyped = useRef(false)

  // As the default value, a suggestion does not count as an edit.
  const suggestion = useNameSuggestion(coordinates, name => {
    if (!hasTyped.current) resetField("name", { defaultValue: name })
  })
  const isSuggested = value === suggestion

  function changeName(name: string): void {
    hasTyped.current = true
    onChange(name)
  }

  function getHint(): string | undefined {
    if (!coordinates) return undefined
    if (suggestion === undefined) return t("placeEditor.suggesting")
    if (suggestion === null) return t("placeEditor.noSuggestion")
    return isSuggested ? t("placeEditor.suggested") : undefined
  }

  const validBorder = isFocused ? HUE_CLASSES[color].border : "border-card"

  return (
    <Section title={t("placeEditor.name")}>
      <TextInput
        ref={ref}
        aria-label={t("placeEditor.name")}
        placeholder={t("placeEditor.placeholder")}
        className={`min-h-14 rounded-card border-2 bg-card px-3.5 font-semibold text-[19px] ${error ? HUE_CLASSES.destructive.border : validBorder}`}
        autoCapitalize="words"
        returnKeyType="done"
        selectTextOnFocus={isSuggested}
        value={value}
        onChangeText={changeName}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <FieldFooter error={error} hint={getHint()} text={value} maxLength={MAX_PLACE_NAME_LENGTH} />
    </Section>
  )
}
