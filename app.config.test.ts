import { execSync } from "node:child_process"
import { readFileSync } from "node:fs"

import { describe, expect, it } from "vitest"

import { LANGUAGES } from "@/lib/settings/settings"

import { version } from "./package.json"

const config = JSON.parse(
  execSync("npx expo config --type introspect --json", { encoding: "utf8" })
)
const { infoPlist } = config._internal.modResults.ios
const { manifest } = config._internal.modResults.android.manifest

/** Returns the manifest's permissions that have the given tools:node attribute. */
function listPermissions(toolsNode: "remove" | undefined) {
  const entries: { $: Record<string, string> }[] = manifest["uses-permission"]
  return new Set(
    entries
      .filter(entry => entry.$["tools:node"] === toolsNode)
      .map(entry => entry.$["android:name"]?.replace("android.permission.", ""))
  )
}

describe("iOS", () => {
  it("has when-in-use location as its only location or motion usage text", () => {
    const keys = Object.keys(infoPlist).filter(key => /^NS(Location|Motion)/.test(key))

    expect(keys).toEqual(["NSLocationWhenInUseUsageDescription"])
  })

  it("explains the permission in the app's own sentence", () => {
    expect(infoPlist.NSLocationWhenInUseUsageDescription).toMatch(/^Hereabouts uses your location/)
  })

  it("has a different permission sentence for each language", () => {
    const sentences = LANGUAGES.map(
      language =>
        JSON.parse(readFileSync(config.locales[language], "utf8")).ios
          .NSLocationWhenInUseUsageDescription
    )

    expect(new Set(sentences).size).toBe(LANGUAGES.length)
  })

  it("declares no background mode", () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined()
  })
})

describe("Android", () => {
  it("requests only foreground location, network and vibration", () => {
    expect(listPermissions(undefined)).toEqual(
      new Set(["ACCESS_COARSE_LOCATION", "ACCESS_FINE_LOCATION", "INTERNET", "VIBRATE"])
    )
  })

  it("removes the overlay and storage permissions that libraries add", () => {
    expect(listPermissions("remove")).toEqual(
      new Set(["SYSTEM_ALERT_WINDOW", "READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"])
    )
  })

  it("turns cloud backup off", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false")
  })
})

it("sets the bundle identifiers", () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    "app.hereabouts.memos",
    "app.hereabouts.memos",
  ])
})

it("takes the version from package.json", () => {
  expect(infoPlist.CFBundleShortVersionString).toBe(version)
})
