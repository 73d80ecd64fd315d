import {
  type Backup,
  type BackupResult,
  readBackup,
  serializeBackup,
} from "@/lib/backup/backupFile"
import { mergeBackup } from "@/lib/backup/mergeBackup"
import { createFileName } from "@/lib/files/fileService"
import type { Memo } from "@/lib/memos/memo"
import { createTimestamp } from "@/lib/records/fields"
import { growsBeyondSizeLimit } from "@/lib/storage/sizeLimit"

import type { AppStore, Refusal } from "./appState"
import { selectIsReadOnly } from "./selectors"
import type { Services } from "./services"

export type BackupSlice = {
  exportBackup: () => Promise<void>
  /** Resolves to null if the user cancels the file picker. Changes no state. */
  pickBackup: () => Promise<BackupResult | null>
  importBackup: (backup: Backup) => Refusal | null
}

/**
 * Toggles may grow the stored value beyond the size limit. An import measures every memo as open,
 * so that the backup of a full app can still be restored.
 */
function resetDoneState(memos: Memo[]): Memo[] {
  return memos.map(memo => (memo.done ? { ...memo, done: false, doneAt: null } : memo))
}

export function createBackupSlice(store: AppStore, { fileService }: Services): BackupSlice {
  const { getState } = store

  return {
    exportBackup: () =>
      fileService.shareFile(
        createFileName("hereabouts", new Date()),
        serializeBackup(getState(), createTimestamp())
      ),

    async pickBackup() {
      const file = await fileService.pickFile()
      return file && readBackup(file)
    },

    importBackup(backup) {
      const { places, memos, commitChanges, clearDeletedMemos } = getState()
      if (selectIsReadOnly(getState())) return "readOnly"

      const merged = mergeBackup({ places, memos }, backup)
      if (
        growsBeyondSizeLimit(places, merged.places) ||
        growsBeyondSizeLimit(resetDoneState(memos), resetDoneState(merged.memos))
      ) {
        return "sizeLimit"
      }
      // An undo after the merge could duplicate an imported id or exceed the size limit.
      clearDeletedMemos()
      commitChanges(merged)
      return null
    },
  }
}
