export type ConfirmationOptions = {
  title: string
  message: string
  confirmLabel: string
  cancelLabel: string
  isDestructive: boolean
}

/** Resolves to true if the user confirms. */
export type ShowConfirmation = (options: ConfirmationOptions) => Promise<boolean>
