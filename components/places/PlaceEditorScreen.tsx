import { zodResolver } from "@hookform/resolvers/zod"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import { type ReactNode, useState } from "react"
import { useController, useForm, useFormState } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { DeleteButton } from "@/components/editor/DeleteButton"
import { EditorScreen } from "@/components/editor/EditorScreen"
import { useEditorExit } from "@/components/editor/useEditorExit"
import { useInitialValue } from "@/components/editor/useInitialValue"
import { useConfirmation } from "@/lib/confirmation/useConfirmation"
import { requiresConfirmation } from "@/lib/location/fix"
import type { RootStackParamList } from "@/lib/navigation/routes"
import { findLeastUsedColor } from "@/lib/places/place"
import { createPlaceFormSchema, type PlaceFormValues } from "@/lib/places/placeForm"
import type { Refusal } from "@/lib/store/appState"
import { useAppStore } from "@/lib/store/useAppStore"

import { ColorPicker } from "./ColorPicker"
import { PlaceNameField } from "./PlaceNameField"
import { PositionSection } from "./PositionSection"
import { useDeletePlace } from "./useDeletePlace"
import { useDraftFix } from "./useDraftFix"

type Props = NativeStackScreenProps<RootStackParamList, "PlaceEditor">

export function PlaceEditorScreen({ navigation, route: { params } }: Props): ReactNode {
  const { t } = useTranslation()
  const showConfirmation = useConfirmation()
  const confirmDeletePlace = useDeletePlace()
  const savePlace = useAppStore(state => state.savePlace)
  const places = useInitialValue(useAppStore(state => state.places))
  const place = useInitialValue(places.find(({ id }) => id === params.placeId))
  const [refusal, setRefusal] = useState<Refusal | null>(null)

  const form = useForm<PlaceFormValues>({
    resolver: zodResolver(createPlaceFormSchema(places.filter(other => other !== place))),
    defaultValues: { name: place?.name ?? "", color: place?.color ?? findLeastUsedColor(places) },
  })
  const { control, handleSubmit } = form
  const {
    field: { value: color, onChange: setColor },
  } = useController({ control, name: "color" })
  const draftFix = useDraftFix(!place)
  const position = draftFix.fix ?? place
  const hasMoved = place !== undefined && draftFix.fix !== null
  const runExitAction = useEditorExit(useFormState({ control }).isDirty || hasMoved)

  async function confirmPosition(): Promise<boolean> {
    if (!draftFix.fix || !requiresConfirmation(draftFix.fix)) return true
    return showConfirmation({
      title: t("placeEditor.approximateTitle"),
      message: t("placeEditor.approximateMessage"),
      confirmLabel: t("placeEditor.saveAnyway"),
      isDestructive: false,
    })
  }

  function saveDraft(values: PlaceFormValues): Promise<void> {
    return runExitAction(async () => {
      if (!position || !(await confirmPosition())) return null
      const { latitude, longitude, accuracyM } = position
      const result = savePlace({ ...values, latitude, longitude, accuracyM }, place?.id)
      if ("refusal" in result) {
        setRefusal(result.refusal)
        return null
      }
      if (!params.returnsToMemoEditor) return navigation.goBack
      return () =>
        navigation.popTo("MemoEditor", { createdPlaceId: result.placeId }, { merge: true })
    })
  }

  return (
    <EditorScreen
      title={t(place ? "placeEditor.editTitle" : "placeEditor.newTitle")}
      hue={color}
      refusal={refusal}
      isSaveDisabled={!position || draftFix.status === "locating"}
      onSave={() => handleSubmit(saveDraft)()}
    >
      <PlaceNameField form={form} color={color} coordinates={place ? null : draftFix.fix} />
      <PositionSection place={place} color={color} draftFix={draftFix} />
      <ColorPicker value={color} onChange={setColor} />
      {place && (
        <DeleteButton
          label={t("placeEditor.delete")}
          onPress={() =>
            runExitAction(async () =>
              (await confirmDeletePlace(place)) ? navigation.goBack : null
            )
          }
        />
      )}
    </EditorScreen>
  )
}
