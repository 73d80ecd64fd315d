import * as fc from "fast-check"

import { LANGUAGES, RANGE_STEPS_M } from "@/lib/settings/settings"
import type { AppState } from "@/lib/store/appState"

import { backupArbitrary, placeDraftArbitrary, textArbitrary } from "./arbitraries"

const argumentsArbitrary = fc.record({
  index: fc.nat(),
  text: textArbitrary,
  done: fc.boolean(),
  placeDraft: placeDraftArbitrary,
  backup: backupArbitrary,
  settings: fc.record({
    maxRangeM: fc.constantFrom(...RANGE_STEPS_M),
    language: fc.constantFrom(...LANGUAGES),
    liveUpdates: fc.boolean(),
  }),
})

type Arguments = typeof argumentsArbitrary extends fc.Arbitrary<infer T> ? T : never

const pickId = (records: { id: string }[], index: number) => records[index % records.length]?.id

function saveMemo(state: AppState, { index, text, done }: Arguments, memoId?: string) {
  const placeId = pickId(state.places, index)
  if (placeId) state.saveMemo({ placeId, text, done }, memoId)
}

const ACTIONS = {
  addPlace: (state, { placeDraft }) => state.savePlace(placeDraft),
  editPlace: (state, { placeDraft, index }) =>
    state.savePlace(placeDraft, pickId(state.places, index)),
  deletePlace: (state, { index }) => state.deletePlace(pickId(state.places, index) ?? ""),
  addMemo: (state, args) => saveMemo(state, args),
  editMemo: (state, args) => saveMemo(state, args, pickId(state.memos, args.index)),
  toggleMemo: (state, { index }) => state.toggleMemoDone(pickId(state.memos, index) ?? ""),
  deleteMemo: (state, { index }) => state.deleteMemos([pickId(state.memos, index) ?? ""]),
  undoDelete: state => state.undoDelete(),
  updateSettings: (state, { settings }) => state.updateSettings(settings),
  importBackup: (state, { backup }) => state.importBackup(backup),
  deleteAllData: state => state.deleteAllData(),
} satisfies Record<string, (state: AppState, args: Arguments) => unknown>

/** waitsForSave=false lets the next action start while this action's save is still running. */
export const storeActionsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
    args: argumentsArbitrary,
    waitsForSave: fc.boolean(),
  }),
  { minLength: 5, maxLength: 25, size: "max" }
)

export function runStoreAction(
  state: AppState,
  action: { name: keyof typeof ACTIONS; args: Arguments }
) {
  ACTIONS[action.name](state, action.args)
}
