import CheckCheck from "lucide-react-native/icons/check-check"
import PencilLine from "lucide-react-native/icons/pencil-line"
import { type ReactElement, type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { MemoRow } from "@/components/memos/MemoRow"
import { AddButton } from "@/components/ui/AddButton"
import { Card } from "@/components/ui/Card"
import { List } from "@/components/ui/List"
import { Separator } from "@/components/ui/Separator"
import { StateMessage } from "@/components/ui/StateMessage"
import { createPlaceListItems, type MemoItem, type PlaceListItem } from "@/lib/memos/memoListItems"
import { useRootNavigation } from "@/lib/navigation/useRootNavigation"
import type { Place } from "@/lib/places/place"
import { selectMemoGroup } from "@/lib/store/selectors"
import { useAppStoreWhileFocused } from "@/lib/store/useAppStore"

import { DoneHeader } from "./DoneHeader"
import { useRefreshControl } from "./useRefreshControl"

/** children scroll with the list, above its rows. */
type Props = { place: Place; children: ReactNode }

function NothingOpenMessage({ place, hasMemos }: { place: Place; hasMemos: boolean }): ReactNode {
  const { t } = useTranslation()
  return (
    <StateMessage
      icon={hasMemos ? CheckCheck : PencilLine}
      hue={place.color}
      isCompact
      title={t(hasMemos ? "nearby.allDone" : "nearby.noMemos")}
      message={t(hasMemos ? "nearby.allDoneMessage" : "nearby.addMemoHere")}
    />
  )
}

function PlaceMemoRow({ item }: { item: MemoItem }): ReactNode {
  const { memo, color, isFirst, isLast } = item
  return (
    <Card hasRoundedTop={isFirst} hasRoundedBottom={isLast}>
      {!isFirst && <Separator inset="icon" />}
      <MemoRow memo={memo} color={color} />
    </Card>
  )
}

export function PlaceMemoList({ place, children }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const refreshControl = useRefreshControl()
  const { memos } = useAppStoreWhileFocused(state => selectMemoGroup(state, place.id))
  const recentlyDoneMemoIds = useAppStoreWhileFocused(state => state.recentlyDoneMemoIds)
  const [expandedPlaceId, setExpandedPlaceId] = useState<string | null>(null)
  const isDoneExpanded = expandedPlaceId === place.id
  const items = createPlaceListItems({
    memos,
    color: place.color,
    recentlyDoneMemoIds,
    isDoneExpanded,
  })
  const hasOpenRows = items[0]?.type === "memo"

  function renderItem({ item }: { item: PlaceListItem }): ReactElement {
    if (item.type === "doneHeader") {
      return (
        <DoneHeader
          doneMemos={item.doneMemos}
          isExpanded={isDoneExpanded}
          onToggle={() => setExpandedPlaceId(isDoneExpanded ? null : place.id)}
        />
      )
    }
    return <PlaceMemoRow item={item} />
  }

  return (
    <>
      <List
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderItem}
        ListHeaderComponent={
          <>
            {children}
            {!hasOpenRows && <NothingOpenMessage place={place} hasMemos={memos.length > 0} />}
          </>
        }
        refreshControl={refreshControl}
        scrollResetKey={place.id}
      />
      <AddButton
        label={t("memos.add")}
        hue={place.color}
        onPress={() => navigation.navigate("MemoEditor", { placeId: place.id })}
      />
    </>
  )
}
