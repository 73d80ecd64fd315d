import Settings from "lucide-react-native/icons/settings"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { StorageNotice } from "@/components/storage/StorageNotice"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import { Text } from "@/components/ui/Text"
import { useRootNavigation } from "@/lib/navigation/useRootNavigation"

type Props = { title: string; children: ReactNode }

export function TabScreen({ title, children }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  return (
    <Screen>
      <View className="flex-row items-center pr-2.5 pb-3 pl-5">
        <Text role="heading" variant="title" className="flex-1">
          {title}
        </Text>
        <IconButton
          icon={Settings}
          label={t("settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
      </View>
      <StorageNotice />
      {children}
    </Screen>
  )
}
