import ChevronLeft from "lucide-react-native/icons/chevron-left"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { StorageNotice } from "@/components/storage/StorageNotice"
import { IconButton } from "@/components/ui/IconButton"
import { NavigationHeader } from "@/components/ui/NavigationHeader"
import { Screen } from "@/components/ui/Screen"
import { useRootNavigation } from "@/lib/navigation/useRootNavigation"

type Props = { title: string; children: ReactNode }

export function StackScreen({ title, children }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const { bottom } = useSafeAreaInsets()
  const backButton = (
    <View className="-mx-2.5 pr-5">
      <IconButton
        icon={ChevronLeft}
        label={t("common.back")}
        size={26}
        onPress={() => navigation.goBack()}
      />
    </View>
  )

  return (
    <Screen>
      <NavigationHeader title={title} leading={backButton} />
      <StorageNotice />
      <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
        <View className="gap-3 px-4 pb-6">{children}</View>
      </ScrollView>
    </Screen>
  )
}
