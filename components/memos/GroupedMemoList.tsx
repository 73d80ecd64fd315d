import CheckCheck from "lucide-react-native/icons/check-check"
import SearchX from "lucide-react-native/icons/search-x"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { List } from "@/components/ui/List"
import { StateMessage } from "@/components/ui/StateMessage"
import {
  createGroupedListItems,
  type GroupedListItem,
  type MemoFilter,
} from "@/lib/memos/memoListItems"
import { selectListedPlaces, selectMemoGroups } from "@/lib/store/selectors"
import { useAppStoreWhileFocused } from "@/lib/store/useAppStore"

import { GroupedMemoRow } from "./GroupedMemoRow"
import { MemoGroupHeader } from "./MemoGroupHeader"

type Props = { filter: MemoFilter; query: string }

function renderItem({ item }: { item: GroupedListItem }): ReactElement {
  if (item.type === "groupHeader") {
    return <MemoGroupHeader place={item.place} distanceM={item.distanceM} />
  }
  return <GroupedMemoRow item={item} />
}

export function GroupedMemoList({ filter, query }: Props): ReactNode {
  const { t } = useTranslation()
  const places = useAppStoreWhileFocused(selectListedPlaces)
  const groups = useAppStoreWhileFocused(selectMemoGroups)
  const recentlyDoneMemoIds = useAppStoreWhileFocused(state => state.recentlyDoneMemoIds)
  const items = createGroupedListItems({ places, groups, recentlyDoneMemoIds, filter, query })

  const emptyMessage = query ? (
    <StateMessage
      icon={SearchX}
      hue="blue"
      isCompact
      title={t("memos.noMatches")}
      message={t("memos.noMatchesMessage")}
    />
  ) : (
    <StateMessage
      icon={CheckCheck}
      hue="green"
      isCompact
      title={t("memos.noOpen")}
      message={t("memos.noOpenMessage")}
    />
  )

  return (
    <List
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      ListEmptyComponent={emptyMessage}
      scrollResetKey={`${filter}:${query}`}
    />
  )
}
