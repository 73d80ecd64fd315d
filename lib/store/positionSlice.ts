import pTimeout from "p-timeout"

import { createAccessResolver, type PromptPolicy } from "@/lib/location/accessResolver"
import type { Fix } from "@/lib/location/fix"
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

export const FIX_TIMEOUT_MS = 15_000

export type PositionSlice = {
  position: PositionState
  isInForeground: boolean
  /** Takes one fix and restarts a failed watch. Resolves to null on failure; position says why. */
  requestFix: (promptPolicy: PromptPolicy) => Promise<Fix | null>
  /** Like requestFix, but without places it needs no fix and only reads the permission. */
  updatePosition: (promptPolicy: PromptPolicy) => Promise<void>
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

  function handleWatchFix(fix: Fix): void {
    const { staleSince } = getState().position
    // A restarted watch can begin with a cached fix from before the app entered the background.
    if (staleSince === null || fix.fixedAt >= staleSince) applyFix(fix)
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

  async function takeFix(): Promise<Fix | null> {
    const requestId = activeRequestId
    const previousFix = getState().position.lastFix
    if (!previousFix) setPosition({ status: "locating" })

    const singleFix = await pTimeout(locationSource.getFix(), {
      milliseconds: FIX_TIMEOUT_MS,
    }).catch(() => null)
    if (requestId !== activeRequestId) return singleFix

    pendingFix = null
    const { lastFix } = getState().position
    const fix = chooseNewestFix(singleFix, lastFix === previousFix ? null : lastFix)
    applyFix(fix)
    return fix
  }

  async function requestFix(promptPolicy: PromptPolicy): Promise<Fix | null> {
    const access = await resolveAccess(promptPolicy).catch(() => null)
    if (access && access.permission !== "granted") {
      invalidatePendingFix()
      setPosition({ access, status: "denied", lastFix: null, staleSince: null })
      return null
    }
    setPosition({ access })
    if (!access?.isServiceEnabled) {
      invalidatePendingFix()
      applyFix(null)
      return null
    }
    pendingFix ??= takeFix()
    syncWatcher()
    return pendingFix
  }

  async function updatePosition(promptPolicy: PromptPolicy): Promise<void> {
    if (selectHasPlaces(getState())) {
      await requestFix(promptPolicy)
      return
    }
    const access = await resolveAccess("never").catch(() => null)
    if (access?.permission === "denied") setPosition({ access, status: "denied", lastFix: null })
    else if (getState().position.status === "denied") setPosition({ access, status: "idle" })
    else setPosition({ access })
  }

  store.subscribe((state, previousState) => {
    if (selectShouldWatch(state) !== selectShouldWatch(previousState)) syncWatcher()

    // An import can add the first places while there is no current fix.
    const hasGainedPlaces = selectHasPlaces(state) && !selectHasPlaces(previousState)
    const isInitialLoad = previousState.storageStatus === "loading"
    if (hasGainedPlaces && !isInitialLoad && !selectIsPositionCurrent(state)) {
      void requestFix("oncePerLaunch")
    }
  })

  return {
    position: INITIAL_POSITION_STATE,
    isInForeground: true,
    requestFix,
    updatePosition,

    setForeground(isInForeground) {
      if (isInForeground === getState().isInForeground) return
      setState({ isInForeground })
      if (isInForeground) {
        // Android's permission dialog itself causes this event, so a prompt here would loop.
        void updatePosition("never")
      } else {
        invalidatePendingFix()
        setPosition({ staleSince: createTimestamp() })
      }
    },

    openSystemSettings: locationSource.openSystemSettings,
  }
}
