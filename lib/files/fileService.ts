export type PickedFile = { sizeBytes: number; readBytes: () => Promise<Uint8Array> }

export type FileService = {
  /** Opens the share sheet. Also resolves if the user cancels it. */
  shareFile: (fileName: string, json: string) => Promise<void>
  /** Opens the system file picker. Resolves to null if the user cancels it. */
  pickFile: () => Promise<PickedFile | null>
  /** Deletes the temporary copy that shareFile left on the device. */
  deleteSharedFiles: () => void
}

/** Returns "<prefix>-YYYY-MM-DD.json" for the local calendar day of date. */
export function createFileName(prefix: string, date: Date): string {
  const month = String(date.getMonth() + 1).padStart(2, "0")
  const day = String(date.getDate()).padStart(2, "0")
  return `${prefix}-${date.getFullYear()}-${month}-${day}.json`
}
