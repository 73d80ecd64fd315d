import { fireEvent, screen } from "@testing-library/react-native"
import { describe, expect, it } from "vitest"

import {
  BAKERY,
  BAKERY_MEMO,
  createTestMemos,
  DONE_HOME_MEMO,
  HOME,
  HOME_MEMO,
  OFFICE,
  OFFICE_MEMO,
} from "@/test/records"
import { renderApp } from "@/test/renderApp"
import type { TestOptions } from "@/test/testServices"
import {
  getBadgeCount,
  getMemoTexts,
  openTab,
  pressButton,
  pressRadio,
  swipeRow,
  typeText,
} from "@/test/userActions"

const DATA = {
  places: [OFFICE, HOME, BAKERY],
  memos: [DONE_HOME_MEMO, HOME_MEMO, BAKERY_MEMO, OFFICE_MEMO],
}

async function renderMemos(options: TestOptions = DATA) {
  await renderApp(options)
  await openTab("Memos")
}

describe("groups", () => {
  it("are ordered by distance, with done memos last in each", async () => {
    await renderMemos({ ...DATA, position: OFFICE })

    expect(getMemoTexts()).toEqual(
      [OFFICE_MEMO, BAKERY_MEMO, HOME_MEMO, DONE_HOME_MEMO].map(memo => memo.text)
    )
  })

  it("are ordered by name when the position is unknown", async () => {
    await renderMemos({
      ...DATA,
      configureServices: ({ locationSource }) => locationSource.setMode("error"),
    })

    expect(getMemoTexts()).toEqual(
      [BAKERY_MEMO, HOME_MEMO, DONE_HOME_MEMO, OFFICE_MEMO].map(memo => memo.text)
    )
  })

  it("list a memo whose place does not exist under 'No place'", async () => {
    await renderMemos({ places: [HOME], memos: [OFFICE_MEMO] })

    expect(screen.getByRole("heading", { name: "No place" })).toBeOnTheScreen()
    expect(getMemoTexts()).toEqual([OFFICE_MEMO.text])
  })

  it("open the editor with their place on '+'", async () => {
    await renderMemos()

    await pressButton("Add memo to Office")

    expect(screen.getByRole("radio", { name: "Office" })).toBeChecked()
  })

  it("mount a bounded number of rows for 5,000 memos", async () => {
    await renderMemos({ places: [HOME], memos: createTestMemos(5_000, HOME) })

    expect(getMemoTexts()).toContain("Memo 1")
    expect(getMemoTexts().length).toBeLessThan(40)
  })
})

describe("filter and search", () => {
  it("hides done memos on Open", async () => {
    await renderMemos()

    await pressRadio("Open")

    expect(screen.queryByText(DONE_HOME_MEMO.text)).toBeNull()
    expect(screen.getByText(HOME_MEMO.text)).toBeOnTheScreen()
  })

  it("matches words across the memo text and the place name", async () => {
    await renderMemos()

    await typeText("Search", "office THE")

    expect(getMemoTexts()).toEqual([OFFICE_MEMO.text])
    expect(screen.queryByRole("heading", { name: "Home" })).toBeNull()
  })

  it("lists every memo again after 'Clear search'", async () => {
    await renderMemos()
    await typeText("Search", "bread")

    await pressButton("Clear search")

    expect(getMemoTexts()).toHaveLength(4)
  })
})

describe("empty states", () => {
  it("reads 'No memos yet' without memos", async () => {
    await renderMemos({ places: [HOME] })

    expect(screen.getByText("No memos yet")).toBeOnTheScreen()
  })

  it("reads 'No open memos' when the filter empties the list", async () => {
    await renderMemos({ places: [HOME], memos: [DONE_HOME_MEMO] })

    await pressRadio("Open")

    expect(screen.getByText("No open memos")).toBeOnTheScreen()
  })

  it("reads 'No matching memos' when the search empties the list", async () => {
    await renderMemos()

    await typeText("Search", "zebra")

    expect(screen.getByText("No matching memos")).toBeOnTheScreen()
  })
})

describe("deleting", () => {
  it("keeps the other of two memos with the same text", async () => {
    await renderMemos({
      places: [HOME],
      memos: [HOME_MEMO, { ...HOME_MEMO, id: "second", done: true }],
    })

    await swipeRow(screen.getAllByText(HOME_MEMO.text)[0]!)

    expect(screen.getByRole("checkbox", { name: HOME_MEMO.text })).toBeChecked()
  })

  it("works through an accessibility action", async () => {
    await renderMemos()

    await fireEvent(screen.getByRole("button", { name: HOME_MEMO.text }), "accessibilityAction", {
      nativeEvent: { actionName: "delete" },
    })

    expect(getBadgeCount("Memos")).toBe(3)
  })

  it("ignores the press that ends a swipe", async () => {
    await renderMemos()
    await fireEvent(screen.getByText(HOME_MEMO.text), "swipeableOpenStartDrag")

    await pressButton(HOME_MEMO.text)

    expect(screen.queryByText("Edit memo")).toBeNull()
  })
})
