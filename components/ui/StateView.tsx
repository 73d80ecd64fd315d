import type { ReactNode } from "react"
import { ScrollView, type ScrollViewProps } from "react-native"

import { StateMessage, type StateMessageProps } from "./StateMessage"

type Props = StateMessageProps & Pick<ScrollViewProps, "refreshControl">

/** A StateMessage that fills the screen, and scrolls when it does not fit. */
export function StateView({ refreshControl, ...props }: Props): ReactNode {
  return (
    <ScrollView
      contentContainerClassName="grow justify-center px-4 pb-16"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <StateMessage {...props} />
    </ScrollView>
  )
}
