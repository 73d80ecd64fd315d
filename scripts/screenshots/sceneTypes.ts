import type { Page } from "@playwright/test"

import type { Backup } from "@/lib/backup/backupFile"
import type { Catalog } from "@/lib/i18n/locales/en"

export type Scene = {
  name: string
  /** Derives the scene's stored data from the variant's. The default keeps it. */
  selectData?: (data: Backup) => Partial<Backup>
  /** Runs in the page before the app restarts. */
  configureFakes?: () => void
  /** Leads from Nearby to the state to capture. */
  navigate?: (page: Page, text: Catalog) => Promise<unknown>
}
