/** Excludes the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 64

/** Bottom padding that lets a list's last row scroll clear of the add button. */
export const ADD_BUTTON_CLEARANCE = 96
