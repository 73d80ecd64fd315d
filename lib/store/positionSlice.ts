import { createAccessResolver, type PromptPolicy } from "@/lib/location/accessResolver"
import { fetchFix } from "@/lib/location/fetchFix"
import { type Fix, isFixOlderThan } from "@/lib/location/fix"
import type { LocationAccess } from "@/lib/location/locationSource"
import {
  chooseNewestFix,
  INITIAL_POSITION_STATE,
  type PositionState,
} from "@/lib/location/positionState"
import { createPositionWatcher } from "@/lib/location/positionWatcher"
import { createTimestamp } from "@/lib/records/fields"

import type { AppStore } from "./appState"
import { selectHasPlaces, selectIsPositionCurrent, selectShouldWatch } from "./selectors"
import type { Services } from "./services"

export type PositionSlice = {
  position: PositionState
  isInForeground: boolean
  /** Takes one fix and restarts a failed watch. Resolves to null on failure; position says why. */
  requestFix: (promptPolicy: PromptPolicy) => Promise<Fix | null>
  /** Like requestFix, but without places it needs no fix and only reads the permission. */
  requestFixIfPlacesExist: (promptPolicy: PromptPolicy) => Promise<void>
  setForeground: (isInForeground: boolean) => void
  openSystemSettings: () => Promise<void>
}

export function createPositionSlice(store: AppStore, { locationSource }: Services): PositionSlice {
  const { getState, setState } = store
  const resolveAccess = createAccessResolver(locationSource)
  const watcher = createPositionWatcher(locationSource, handleWatchFix, handleWatchError)
  let pendingFix: Promise<Fix | null> | null = null
  let activeRequestId = 0

  function setPosition(changes: Partial<PositionState>): void {
    setState(state => ({ position: { ...state.position, ...changes } }))
  }

  function applyFix(fix: Fix | null): void {
    if (fix) setPosition({ status: "ok", lastFix: fix, staleSince: null })
    else setPosition({ status: "unavailable", staleSince: null })
  }

  function applyDenial(access: LocationAccess): void {
    invalidatePendingFix()
    setPosition({ access, status: "denied", lastFix: null, staleSince: null })
  }

  function handleWatchFix(fix: Fix): void {
    const { staleSince, lastFix } = getState().position
    // A watch can begin with a cached fix.
    if (!isFixOlderThan(fix, staleSince ?? lastFix?.fixedAt)) applyFix(fix)
  }

  function handleWatchError(): void {
    setPosition({ hasWatchFailed: true })
    if (!pendingFix) applyFix(null)
  }

  function syncWatcher(): void {
    if (!selectShouldWatch(getState())) return watcher.stop()
    setPosition({ hasWatchFailed: false })
    void watcher.start()
  }

  /** The result of the pending request will no longer change the position. */
  function invalidatePendingFix(): void {
    pendingFix = null
    activeRequestId++
  }

  async function runFixRequest(): Promise<Fix | null> {
    const requestId = activeRequestId
    const previousFix = getState().position.lastFix
    if (!previousFix) setPosition({ status: "locating" })

    const singleFix = await fetchFix(locationSource, getState().position.staleSince)
    if (requestId !== activeRequestId) return getState().isInForeground ? requestFix("never") : null

    pendingFix = null
    const { lastFix } = getState().position
    const fix = chooseNewestFix(singleFix, lastFix === previousFix ? null : lastFix)
    applyFix(fix)
    return fix
  }

  async function requestFix(promptPolicy: PromptPolicy): Promise<Fix | null> {
    const access = await resolveAccess(promptPolicy).catch(() => null)
    if (access && access.permission !== "granted") {
      applyDenial(access)
      return null
    }
    setPosition({ access })
    if (!access?.isServiceEnabled) {
      invalidatePendingFix()
      applyFix(null)
      return null
    }
    pendingFix ??= runFixRequest()
    syncWatcher()
    return pendingFix
  }

  async function requestFixIfPlacesExist(promptPolicy: PromptPolicy): Promise<void> {
    if (selectHasPlaces(getState())) {
      await requestFix(promptPolicy)
      return
    }
    const access = await resolveAccess("never").catch(() => null)
    if (access?.permission === "denied") applyDenial(access)
    else if (getState().position.status === "denied") setPosition({ access, status: "idle" })
    else setPosition({ access })
  }

  store.subscribe((state, previousState) => {
    if (selectShouldWatch(state) !== selectShouldWatch(previousState)) syncWatcher()

    if (previousState.storageStatus === "loading") return

    // A watch is silent until the user moves, so it cannot provide the first fix.
    if (state.settings.liveUpdates && !previousState.settings.liveUpdates)
      void requestFixIfPlacesExist("never")

    // An import can add the first places while there is no current fix.
    const hasGainedPlaces = selectHasPlaces(state) && !selectHasPlaces(previousState)
    if (hasGainedPlaces && !selectIsPositionCurrent(state)) {
      void requestFix("oncePerLaunch")
    }
  })

  return {
    position: INITIAL_POSITION_STATE,
    isInForeground: true,
    requestFix,
    requestFixIfPlacesExist,

    setForeground(isInForeground) {
      if (isInForeground === getState().isInForeground) return
      invalidatePendingFix()
      setPosition({ staleSince: createTimestamp() })
      setState({ isInForeground })
      // Android's permission dialog itself causes this event, so a prompt here would loop.
      if (isInForeground) void requestFixIfPlacesExist("never")
    },

    openSystemSettings: locationSource.openSystemSettings,
  }
}
