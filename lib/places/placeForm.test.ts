import { expect, it } from "vitest"

import { createTestPlace } from "@/test/records"

import { createPlaceFormSchema } from "./placeForm"

const schema = createPlaceFormSchema([createTestPlace("Café", 48)])

it.each([
  ["CAFÉ", "validation.nameTaken"],
  ["Cafe\u0301", "validation.nameTaken"],
  ["Cafe", undefined],
  ["  ", "validation.nameRequired"],
  ["😀".repeat(60), undefined],
  ["a".repeat(61), "validation.nameTooLong"],
])("validates the name %j with the error %s", (name, expectedMessage) => {
  expect(schema.safeParse({ name, color: "teal" }).error?.issues[0]?.message).toBe(expectedMessage)
})
