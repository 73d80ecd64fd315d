import { useCalendars, useLocales } from "expo-localization"
import { type ReactNode, useMemo } from "react"
import { I18nextProvider } from "react-i18next"

import { createI18n } from "@/lib/i18n/createI18n"
import { createFormatters } from "@/lib/i18n/formatters"
import { resolveLocale } from "@/lib/i18n/resolveLocale"
import { FormattersContext } from "@/lib/i18n/useFormatters"
import { useAppStore } from "@/lib/store/useAppStore"

export function LocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const language = useAppStore(state => state.settings.language)
  const locale = resolveLocale(language, useLocales())
  const [{ uses24hourClock }] = useCalendars()
  const i18n = useMemo(() => createI18n(locale), [locale])
  const formatters = useMemo(
    () => createFormatters(locale, uses24hourClock),
    [locale, uses24hourClock]
  )

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  )
}
