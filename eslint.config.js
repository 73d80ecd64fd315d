const { defineConfig, globalIgnores } = require("eslint/config")
const expoConfig = require("eslint-config-expo/flat")
const importSort = require("eslint-plugin-simple-import-sort")

const SOURCE_DIRECTORIES = ["./app", "./components", "./lib"]
const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"]

/** Imports point one way: entry, app/, components/, lib/. Each zone is a direction that is banned. */
const IMPORT_ZONES = [
  {
    target: [...SOURCE_DIRECTORIES, "./index.tsx"],
    from: ["./dev", "./test", "./e2e", "./scripts"],
  },
  { target: ["./components", "./lib"], from: "./app" },
  { target: "./lib", from: "./components" },
  { target: "./lib/!(store)/**", from: "./lib/store" },
  { target: "./components/ui", from: ["./lib/store", "./lib/memos", "./lib/places"] },
]

const INTL_MISSING_IN_HERMES = ["RelativeTimeFormat", "Segmenter", "ListFormat"]

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "test-results", "uniwind-env.d.ts"]),
  expoConfig,
  {
    plugins: { "import-sort": importSort },
    rules: { "import-sort/imports": "error" },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "no-restricted-properties": [
        "error",
        ...INTL_MISSING_IN_HERMES.map(property => ({
          object: "Intl",
          property,
          message: "Hermes does not implement it.",
        })),
        {
          property: "localeCompare",
          message: "Hermes builds a collator per call. Share an Intl.Collator.",
        },
      ],
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "zod",
              message: "The package root bundles every locale of zod. Import from zod/v3.",
            },
            {
              name: "lucide-react-native",
              allowTypeImports: true,
              message:
                "The package root bundles every icon. Import from lucide-react-native/icons/<name>.",
            },
          ],
        },
      ],
    },
  },
])
