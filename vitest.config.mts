import { defineConfig, type TestProjectInlineConfiguration } from "vitest/config"
import { reactNative } from "vitest-native"

/** Tests in .tsx files render the whole app on real React Native, once per platform. */
function createPlatformProject(platform: "ios" | "android"): TestProjectInlineConfiguration {
  return {
    extends: true,
    plugins: [
      reactNative({
        platform,
        presets: { navigation: false, flashList: false, asyncStorage: false },
        transform: { exclude: ["lucide-react-native"] },
      }),
    ],
    test: {
      name: platform,
      include: ["**/*.test.tsx"],
      setupFiles: ["test/setupNativeMocks.tsx"],
    },
  }
}

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    mockReset: true,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: "logic", include: ["**/*.test.ts"] } },
      createPlatformProject("ios"),
      createPlatformProject("android"),
    ],
  },
})
