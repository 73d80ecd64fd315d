import Constants from "expo-constants"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { StackScreen } from "@/components/layout/StackScreen"
import { Card } from "@/components/ui/Card"
import { Section } from "@/components/ui/Section"
import { Separator } from "@/components/ui/Separator"
import { SwitchRow } from "@/components/ui/SwitchRow"
import { Text } from "@/components/ui/Text"
import { useAppStore } from "@/lib/store/useAppStore"

import { DataSection } from "./DataSection"
import { LanguageRow } from "./LanguageRow"
import { RangeRow } from "./RangeRow"
import { SegmentedRow } from "./SegmentedRow"

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation()
  const settings = useAppStore(state => state.settings)
  const updateSettings = useAppStore(state => state.updateSettings)

  return (
    <StackScreen title={t("settings.title")}>
      <Section title={t("settings.locationSection")}>
        <Card>
          <SwitchRow
            label={t("settings.liveUpdates")}
            detail={t("settings.liveUpdatesDetail")}
            value={settings.liveUpdates}
            onChange={liveUpdates => updateSettings({ liveUpdates })}
          />
          <Separator inset="text" />
          <RangeRow
            rangeM={settings.maxRangeM}
            onChange={maxRangeM => updateSettings({ maxRangeM })}
          />
        </Card>
      </Section>

      <Section title={t("tabs.Memos")}>
        <Card>
          <SegmentedRow
            label={t("settings.preselect")}
            options={[
              { value: "auto", label: t("settings.automatic") },
              { value: "manual", label: t("settings.manual") },
            ]}
            value={settings.preselect}
            onChange={preselect => updateSettings({ preselect })}
          />
          <Separator inset="text" />
          <SegmentedRow
            label={t("settings.lineCount")}
            options={[
              { value: 2, label: "2" },
              { value: 3, label: "3" },
            ]}
            value={settings.lineCount}
            onChange={lineCount => updateSettings({ lineCount })}
          />
        </Card>
      </Section>

      <Section title={t("settings.appSection")}>
        <Card>
          <SegmentedRow
            label={t("settings.theme")}
            options={[
              { value: "system", label: t("settings.system") },
              { value: "light", label: t("settings.light") },
              { value: "dark", label: t("settings.dark") },
            ]}
            value={settings.theme}
            onChange={theme => updateSettings({ theme })}
          />
          <Separator inset="text" />
          <LanguageRow />
        </Card>
      </Section>

      <DataSection />

      <View className="gap-1 px-4 pt-3">
        <Text variant="label" className="text-center">
          {t("settings.version", { version: Constants.expoConfig?.version })}
        </Text>
        <Text variant="detail" className="text-center">
          {t("settings.privacy")}
        </Text>
      </View>
    </StackScreen>
  )
}
