import ListChecks from "lucide-react-native/icons/list-checks"
import Plus from "lucide-react-native/icons/plus"
import { type ReactNode, useDeferredValue, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { TabScreen } from "@/components/layout/TabScreen"
import { AddButton } from "@/components/ui/AddButton"
import { Button } from "@/components/ui/Button"
import { SearchField } from "@/components/ui/SearchField"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { StateView } from "@/components/ui/StateView"
import type { MemoFilter } from "@/lib/memos/memoListItems"
import { useRootNavigation } from "@/lib/navigation/useRootNavigation"
import { useAppStore } from "@/lib/store/useAppStore"

import { GroupedMemoList } from "./GroupedMemoList"

function SearchableMemoList(): ReactNode {
  const { t } = useTranslation()
  const [filter, setFilter] = useState<MemoFilter>("all")
  const [query, setQuery] = useState("")
  // The keystroke is painted first, and the results follow.
  const deferredQuery = useDeferredValue(query.trim())

  return (
    <>
      <View className="flex-row flex-wrap gap-2 px-4 pb-3">
        <SearchField
          label={t("memos.search")}
          clearLabel={t("memos.clearSearch")}
          value={query}
          onChange={setQuery}
        />
        <SegmentedControl
          label={t("memos.filter")}
          options={[
            { value: "open", label: t("memos.filterOpen") },
            { value: "all", label: t("memos.filterAll") },
          ]}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <GroupedMemoList filter={filter} query={deferredQuery} />
    </>
  )
}

export function MemosScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const hasMemos = useAppStore(state => state.memos.length > 0)
  const openEditor = (): void => navigation.navigate("MemoEditor", {})

  return (
    <TabScreen title={t("tabs.Memos")}>
      {hasMemos ? (
        <>
          <SearchableMemoList />
          <AddButton label={t("memos.add")} onPress={openEditor} />
        </>
      ) : (
        <StateView
          icon={ListChecks}
          hue="violet"
          title={t("memos.empty")}
          message={t("memos.emptyMessage")}
        >
          <Button icon={Plus} label={t("memos.add")} onPress={openEditor} />
        </StateView>
      )}
    </TabScreen>
  )
}
