import { expect, it, vi } from "vitest"

import backupV1 from "@/test/fixtures/backupV1.json"
import { createPickedFile } from "@/test/testServices"

import { readBackup } from "./backupFile"

const { places, memos } = backupV1
const CLEAN_JSON = JSON.stringify(backupV1, null, 2)

const reverseKeys = (record: object) => Object.fromEntries(Object.entries(record).reverse())

it.each([
  ["no changes", CLEAN_JSON],
  ["a byte-order mark", `\ufeff${CLEAN_JSON}`],
  ["CRLF line ends", `${CLEAN_JSON}\n`.replaceAll("\n", "\r\n")],
  ["tab indentation", JSON.stringify(backupV1, null, "\t")],
  [
    "another key order",
    JSON.stringify(reverseKeys({ ...backupV1, memos: memos.map(reverseKeys) })),
  ],
  [
    "unknown fields",
    JSON.stringify({ ...backupV1, note: 1, memos: memos.map(memo => ({ ...memo, tag: "x" })) }),
  ],
])("reads the version 1 fixture with %s", async (_, json) => {
  expect(await readBackup(createPickedFile(json))).toEqual({ backup: { places, memos } })
})

it.each([
  ["an empty file", "", { code: "notBackup" }],
  ["other JSON", '{"name":"package"}', { code: "notBackup" }],
  ["Latin-1 text", Buffer.from('{"name":"Café"}', "latin1"), { code: "notUtf8" }],
  ["a cut-off file", CLEAN_JSON.slice(0, -10), { code: "incomplete" }],
  ["a backup below a line of other text", `// Backup\n${CLEAN_JSON}`, { code: "incomplete" }],
  ["a newer version of another shape", '{"schemaVersion":2}', { code: "newerVersion" }],
  [
    "an invalid place",
    JSON.stringify({ ...backupV1, places: [{ ...places[0], longitude: 181 }] }),
    { code: "invalidPlace", index: 0, field: "longitude" },
  ],
  [
    "a duplicate memo id",
    JSON.stringify({ ...backupV1, memos: [memos[0], memos[0]] }),
    { code: "invalidMemo", index: 1, field: "id" },
  ],
])("refuses %s", async (_, content, expectedError) => {
  expect(await readBackup(createPickedFile(content))).toEqual({ error: expectedError })
})

it("refuses a file above 10 MB without reading it", async () => {
  const readBytes = vi.fn()

  expect(await readBackup({ sizeBytes: 10_000_001, readBytes })).toEqual({
    error: { code: "tooLarge" },
  })
  expect(readBytes).not.toHaveBeenCalled()
})

it("reports a file that cannot be read", async () => {
  const readBytes = () => Promise.reject(new Error("EACCES"))

  expect(await readBackup({ sizeBytes: 1, readBytes })).toEqual({ error: { code: "readFailed" } })
})
