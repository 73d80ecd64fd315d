import * as z from "zod/v3"

import { createTextSchema, idSchema, timestampSchema } from "@/lib/records/fields"

export const MAX_MEMO_TEXT_LENGTH = 1_000

/** Error messages are catalog keys. */
export const memoDraftSchema = z.object({
  placeId: z.string().min(1, "validation.placeRequired"),
  text: createTextSchema(MAX_MEMO_TEXT_LENGTH, {
    empty: "validation.textRequired",
    tooLong: "validation.textTooLong",
  }),
  done: z.boolean(),
})

export const memoSchema = z.object({
  id: idSchema,
  ...memoDraftSchema.shape,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  doneAt: timestampSchema.nullable(),
})

export type MemoDraft = z.infer<typeof memoDraftSchema>

export type Memo = z.infer<typeof memoSchema>

export function createMemo(id: string, draft: MemoDraft, now: string): Memo {
  return { id, ...draft, createdAt: now, updatedAt: now, doneAt: draft.done ? now : null }
}

/** Keeps doneAt while the memo stays done, so that an edit does not move its row. */
export function updateMemo(memo: Memo, changes: Partial<MemoDraft>, now: string): Memo {
  const updatedMemo = { ...memo, ...changes, updatedAt: now }
  if (updatedMemo.done === memo.done) return updatedMemo
  return { ...updatedMemo, doneAt: updatedMemo.done ? now : null }
}
