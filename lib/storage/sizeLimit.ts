// Android writes a value above 2 MiB (the CursorWindow size) and then rejects every read of it.
// The margin covers the doneAt timestamps that toggles add, since a toggle is never refused.
export const MAX_VALUE_BYTES = 1_800_000

function measureBytes(records: object[]): number {
  return new TextEncoder().encode(JSON.stringify(records)).length
}

/** Returns true if nextRecords is above MAX_VALUE_BYTES and larger than currentRecords. */
export function growsBeyondSizeLimit(currentRecords: object[], nextRecords: object[]): boolean {
  const nextBytes = measureBytes(nextRecords)
  return nextBytes > MAX_VALUE_BYTES && nextBytes > measureBytes(currentRecords)
}
