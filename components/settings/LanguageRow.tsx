import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { getLanguageName } from "@/lib/i18n/languageNames"
import { useRootNavigation } from "@/lib/navigation/useRootNavigation"
import { useAppStore } from "@/lib/store/useAppStore"

export function LanguageRow(): ReactNode {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const language = useAppStore(state => state.settings.language)

  return (
    <Pressable
      role="button"
      className="flex-row flex-wrap items-center gap-x-1.5 py-3.5 pr-3 pl-4 active:bg-muted"
      onPress={() => navigation.navigate("Language")}
    >
      <Text className="grow">{t("settings.language")}</Text>
      <Text className="text-muted-foreground">{getLanguageName(language, t)}</Text>
      <Icon icon={ChevronRight} size={18} />
    </Pressable>
  )
}
