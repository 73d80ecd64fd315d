import { Fragment, type ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { StackScreen } from "@/components/layout/StackScreen"
import { Card } from "@/components/ui/Card"
import { RadioRow } from "@/components/ui/RadioRow"
import { Separator } from "@/components/ui/Separator"
import { getLanguageName } from "@/lib/i18n/languageNames"
import { LANGUAGES } from "@/lib/settings/settings"
import { useAppStore } from "@/lib/store/useAppStore"

const OPTIONS = ["system", ...LANGUAGES] as const

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation()
  const selectedLanguage = useAppStore(state => state.settings.language)
  const updateSettings = useAppStore(state => state.updateSettings)

  return (
    <StackScreen title={t("settings.language")}>
      <Card role="radiogroup" aria-label={t("settings.language")}>
        {OPTIONS.map((language, index) => (
          <Fragment key={language}>
            {index > 0 && <Separator inset="text" />}
            <RadioRow
              label={getLanguageName(language, t)}
              isSelected={language === selectedLanguage}
              onPress={() => updateSettings({ language })}
            />
          </Fragment>
        ))}
      </Card>
    </StackScreen>
  )
}
