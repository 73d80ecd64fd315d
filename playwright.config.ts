import { defineConfig } from "@playwright/test"
import which from "which"

const PREVIEW_PORT = 4173

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ["chromium", "chromium-browser", "google-chrome"]
      .map(name => which.sync(name, { nothrow: true }))
      .find(Boolean)
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.")
  return executablePath
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    locale: "en-GB",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "e2e", testDir: "e2e" },
    { name: "screenshots", testDir: "scripts/screenshots", use: { deviceScaleFactor: 2 } },
    { name: "benchmark", testDir: "scripts/benchmark", workers: 1, timeout: 0 },
  ],
  webServer: {
    command: `sirv dev/dist --port ${PREVIEW_PORT} --quiet`,
    port: PREVIEW_PORT,
  },
})
