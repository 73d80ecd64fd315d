import { Platform } from "react-native"
import { expect, it } from "vitest"

it("runs React Native as the platform that the project is named after", ({ task }) => {
  expect(Platform.OS).toBe(task.file.projectName)
})
