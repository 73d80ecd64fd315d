import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import { type ReactNode, useState } from "react"
import { Controller, useFormState, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { DeleteButton } from "@/components/editor/DeleteButton"
import { EditorScreen } from "@/components/editor/EditorScreen"
import { useEditorExit } from "@/components/editor/useEditorExit"
import { useInitialValue } from "@/components/editor/useInitialValue"
import { Card } from "@/components/ui/Card"
import { SwitchRow } from "@/components/ui/SwitchRow"
import { useConfirmation } from "@/lib/confirmation/useConfirmation"
import type { Memo, MemoDraft } from "@/lib/memos/memo"
import type { RootStackParamList } from "@/lib/navigation/routes"
import { createExcerpt } from "@/lib/records/text"
import type { Refusal } from "@/lib/store/appState"
import { useAppStore } from "@/lib/store/useAppStore"

import { MemoTextField } from "./MemoTextField"
import { PlacePicker } from "./PlacePicker"
import { useMemoForm } from "./useMemoForm"

type Props = NativeStackScreenProps<RootStackParamList, "MemoEditor">

export function MemoEditorScreen({ navigation, route: { params } }: Props): ReactNode {
  const { t } = useTranslation()
  const showConfirmation = useConfirmation()
  const saveMemo = useAppStore(state => state.saveMemo)
  const deleteMemos = useAppStore(state => state.deleteMemos)
  const memo = useInitialValue(
    useAppStore(state => state.memos.find(({ id }) => id === params.memoId))
  )
  const [refusal, setRefusal] = useState<Refusal | null>(null)

  const { control, handleSubmit } = useMemoForm(memo, params)
  const runExitAction = useEditorExit(useFormState({ control }).isDirty)
  const placeId = useWatch({ control, name: "placeId" })
  const hue = useAppStore(state => state.places.find(({ id }) => id === placeId)?.color ?? "teal")

  function saveDraft(draft: MemoDraft): Promise<void> {
    return runExitAction(async () => {
      const saveRefusal = saveMemo(draft, memo?.id)
      setRefusal(saveRefusal)
      return saveRefusal ? null : navigation.goBack
    })
  }

  function confirmDelete({ id, text }: Memo): Promise<void> {
    return runExitAction(async () => {
      const isConfirmed = await showConfirmation({
        title: t("memoEditor.deleteTitle"),
        message: createExcerpt(text),
        confirmLabel: t("common.delete"),
        isDestructive: true,
      })
      return isConfirmed && deleteMemos([id]) ? navigation.goBack : null
    })
  }

  return (
    <EditorScreen
      title={t(memo ? "memoEditor.editTitle" : "memoEditor.newTitle")}
      hue={hue}
      refusal={refusal}
      onSave={() => handleSubmit(saveDraft)()}
    >
      <MemoTextField control={control} autoFocus={!memo} />
      <PlacePicker control={control} />
      {memo && (
        <>
          <Card>
            <Controller
              control={control}
              name="done"
              render={({ field }) => (
                <SwitchRow
                  label={t("memoEditor.done")}
                  hue={hue}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </Card>
          <DeleteButton label={t("memoEditor.delete")} onPress={() => confirmDelete(memo)} />
        </>
      )}
    </EditorScreen>
  )
}
