import { LANGUAGES, type Settings } from "@/lib/settings/settings"

type DeviceLocale = { languageCode: string | null; regionCode: string | null }

/**
 * Returns the first device locale that fits the language setting, as "language-REGION". Without
 * one, returns the language alone, or "en" for the setting "system".
 */
export function resolveLocale(
  language: Settings["language"],
  deviceLocales: DeviceLocale[]
): string {
  const acceptedLanguages: readonly string[] = language === "system" ? LANGUAGES : [language]
  const match = deviceLocales.find(locale => acceptedLanguages.includes(locale.languageCode ?? ""))
  if (match) return [match.languageCode, match.regionCode].filter(Boolean).join("-")
  return language === "system" ? "en" : language
}
