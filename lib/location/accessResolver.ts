import type { LocationAccess, LocationSource } from "./locationSource"

/** When the permission dialog may appear. "always" is for requests that come from a tap. */
export type PromptPolicy = "never" | "oncePerLaunch" | "always"

type AccessResolver = (promptPolicy: PromptPolicy) => Promise<LocationAccess>

/**
 * Creates a function that reads the access and prompts for it as promptPolicy allows. Concurrent
 * callers share one prompt, because on iOS a second request leaves the first unresolved.
 */
export function createAccessResolver(locationSource: LocationSource): AccessResolver {
  let pendingPrompt: Promise<LocationAccess> | null = null
  let hasPrompted = false

  return async function resolveAccess(promptPolicy) {
    if (pendingPrompt) return pendingPrompt
    const access = await locationSource.getAccess()
    if (pendingPrompt) return pendingPrompt

    const mayPrompt =
      promptPolicy === "always" || (promptPolicy === "oncePerLaunch" && !hasPrompted)
    if (access.permission === "granted" || !access.canAskAgain || !mayPrompt) return access

    hasPrompted = true
    pendingPrompt = locationSource.requestAccess().finally(() => {
      pendingPrompt = null
    })
    return pendingPrompt
  }
}
