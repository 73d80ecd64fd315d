import { zodResolver } from "@hookform/resolvers/zod"
import { useEffect } from "react"
import { useForm, type UseFormReturn } from "react-hook-form"

import { type Memo, type MemoDraft, memoDraftSchema } from "@/lib/memos/memo"
import type { RootStackParamList } from "@/lib/navigation/routes"
import { selectPreselectedPlaceId } from "@/lib/store/selectors"
import { useAppStore } from "@/lib/store/useAppStore"

/** Creates the editor's form, and fills its place from the route or by preselection. */
export function useMemoForm(
  memo: Memo | undefined,
  { placeId, createdPlaceId }: RootStackParamList["MemoEditor"]
): UseFormReturn<MemoDraft> {
  const preselectedPlaceId = useAppStore(state => (memo ? null : selectPreselectedPlaceId(state)))
  // memo.placeId can reference a missing place. The picker then starts empty.
  const memoPlaceId = useAppStore(
    state => state.places.find(place => place.id === memo?.placeId)?.id
  )

  const form = useForm<MemoDraft>({
    resolver: zodResolver(memoDraftSchema),
    defaultValues: {
      text: memo?.text ?? "",
      placeId: memoPlaceId ?? placeId ?? preselectedPlaceId ?? "",
      done: memo?.done ?? false,
    },
  })
  const { getValues, resetField, setValue } = form

  useEffect(() => {
    // A preselection that arrives late becomes the default value, so it does not count as an edit.
    if (preselectedPlaceId && getValues("placeId") === "") {
      resetField("placeId", { defaultValue: preselectedPlaceId })
    }
  }, [preselectedPlaceId, getValues, resetField])

  useEffect(() => {
    if (createdPlaceId)
      setValue("placeId", createdPlaceId, { shouldDirty: true, shouldValidate: true })
  }, [createdPlaceId, setValue])

  return form
}
