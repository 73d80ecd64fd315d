import { File } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { Platform } from "react-native"
import { expect, it, vi } from "vitest"

import { expoFileService } from "./expoFileService"

const { writeFile, deleteDirectory } = vi.hoisted(() => ({
  writeFile: vi.fn(),
  deleteDirectory: vi.fn(),
}))

vi.mock("react-native", () => ({ Platform: {} }))

vi.mock("expo-sharing", () => ({ shareAsync: vi.fn() }))

vi.mock("expo-file-system", () => ({
  Paths: { cache: "cache" },
  Directory: class {
    exists = true
    create = vi.fn()
    delete = deleteDirectory
  },
  File: class {
    static pickFileAsync = vi.fn()
    uri = "file:///backup.json"
    write = writeFile
  },
}))

it("opens the share sheet only after the file is written", async () => {
  const write = Promise.withResolvers<void>()
  writeFile.mockReturnValue(write.promise)
  const share = expoFileService.shareFile("backup.json", "{}")
  expect(shareAsync).not.toHaveBeenCalled()

  write.resolve()
  await share

  expect(shareAsync).toHaveBeenCalledWith("file:///backup.json", expect.anything())
})

it("deletes the previous export before it writes the next", async () => {
  await expoFileService.shareFile("backup.json", "{}")

  expect(deleteDirectory).toHaveBeenCalledBefore(writeFile)
})

it("resolves to null when the picker is cancelled", async () => {
  vi.mocked(File.pickFileAsync).mockResolvedValue({ result: null, canceled: true } as never)

  expect(await expoFileService.pickFile()).toBeNull()
})

it.each([
  { OS: "ios", expectedDeleteCount: 1 },
  { OS: "android", expectedDeleteCount: 0 },
])(
  "deletes a picked file $expectedDeleteCount times on $OS",
  async ({ OS, expectedDeleteCount }) => {
    Object.assign(Platform, { OS })
    const file = { size: 2, bytes: vi.fn(), delete: vi.fn() }
    vi.mocked(File.pickFileAsync).mockResolvedValue({ result: file, canceled: false } as never)

    await (await expoFileService.pickFile())?.readBytes()

    expect(file.delete).toHaveBeenCalledTimes(expectedDeleteCount)
  }
)
