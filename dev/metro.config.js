const path = require("node:path")

const { getDefaultConfig } = require("expo/metro-config")
const { withUniwindConfig } = require("uniwind/metro")

const config = getDefaultConfig(__dirname)
config.watchFolders = [path.dirname(__dirname)]

// Uniwind resolves both paths from the working directory, which npm sets to the repository root.
module.exports = withUniwindConfig(config, {
  cssEntryFile: "./global.css",
  dtsFile: "./uniwind-env.d.ts",
})
