const path = require("node:path")

const { getDefaultConfig } = require("expo/metro-config")
const { withUniwindConfig } = require("uniwind/metro")

/** Both entries are bundled with this configuration. They differ only in projectRoot. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  config.watchFolders = [path.dirname(__dirname)]
  // Evaluates each module on first use, so that the launch skips the code of other screens.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  })

  // Uniwind resolves both paths from the working directory, which npm sets to the repository root.
  return withUniwindConfig(config, {
    cssEntryFile: "./global.css",
    dtsFile: "./uniwind-env.d.ts",
  })
}
