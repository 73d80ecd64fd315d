import type { TFunction } from "i18next"

import type { Language, Settings } from "@/lib/settings/settings"

/** Each name is in its own language, so that users find theirs whatever language is active. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  de: "Deutsch",
  es: "Español",
  fr: "Français",
}

export function getLanguageName(language: Settings["language"], t: TFunction): string {
  return language === "system" ? t("settings.system") : LANGUAGE_NAMES[language]
}
