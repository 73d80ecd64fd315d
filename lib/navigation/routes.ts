import type { NavigatorScreenParams } from "@react-navigation/native"

export type TabParamList = {
  Nearby: undefined
  Memos: undefined
  Places: undefined
}

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  Settings: undefined
  Language: undefined
  /** Creates a memo if memoId is undefined. PlaceEditor returns with createdPlaceId. */
  MemoEditor: { memoId?: string; placeId?: string; createdPlaceId?: string }
  /** Creates a place if placeId is undefined. */
  PlaceEditor: { placeId?: string; returnsToMemoEditor?: boolean }
}
