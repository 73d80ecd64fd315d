import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { StorageNotice } from "@/components/storage/StorageNotice"
import { Button } from "@/components/ui/Button"
import { NavigationHeader } from "@/components/ui/NavigationHeader"
import { Notice } from "@/components/ui/Notice"
import { Screen } from "@/components/ui/Screen"
import { TextButton } from "@/components/ui/TextButton"
import { useRootNavigation } from "@/lib/navigation/useRootNavigation"
import type { Refusal } from "@/lib/store/appState"
import type { Hue } from "@/lib/theme/hues"

/** Leaves room for a field's error message between the field and the keyboard. */
const KEYBOARD_GAP = 56

type Props = {
  title: string
  hue: Hue
  /** Shown inline, because toasts sit behind modals on iOS. */
  refusal: Refusal | null
  isSaveDisabled?: boolean
  onSave: () => void
  children: ReactNode
}

export function EditorScreen({
  title,
  hue,
  refusal,
  isSaveDisabled,
  onSave,
  children,
}: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const { bottom } = useSafeAreaInsets()

  return (
    <Screen isModal>
      <NavigationHeader
        title={title}
        leading={
          <TextButton
            label={t("common.cancel")}
            labelClassName="text-body text-muted-foreground"
            onPress={() => navigation.goBack()}
          />
        }
        trailing={
          <Button
            label={t("common.save")}
            hue={hue}
            size="small"
            isDisabled={isSaveDisabled}
            onPress={onSave}
          />
        }
      />
      <StorageNotice />
      {refusal && (
        <View className="px-4 pb-2">
          <Notice icon={TriangleAlert} hue="destructive" message={t(`storage.${refusal}`)} />
        </View>
      )}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_GAP}
        contentContainerStyle={{ paddingBottom: bottom }}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-3 px-4 pt-1 pb-6">{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  )
}
