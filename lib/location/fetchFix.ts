import pTimeout from "p-timeout"

import { type Fix, isFixOlderThan } from "./fix"
import type { LocationSource } from "./locationSource"

export const FIX_TIMEOUT_MS = 15_000

/**
 * Resolves to null after an error or a timeout. A fix from before minFixedAt is a cached one, and is
 * requested once more. The second result is accepted, in case the device's clocks disagree.
 */
export function fetchFix(
  locationSource: LocationSource,
  minFixedAt: string | null
): Promise<Fix | null> {
  const request = locationSource
    .getFix()
    .then(fix => (isFixOlderThan(fix, minFixedAt) ? locationSource.getFix() : fix))
  return pTimeout(request, { milliseconds: FIX_TIMEOUT_MS }).catch(() => null)
}
