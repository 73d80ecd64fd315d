const { name, slug, scheme, version, userInterfaceStyle, experiments } = require("../app.config.js")

/**
 * Expo reads the entry only from package.json, so the dev entry is a project root of its own. It
 * runs in the browser, or in the development build of the root project.
 *
 * @type {import("expo/config").ExpoConfig}
 */
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  platforms: ["ios", "android", "web"],
  web: { favicon: require.resolve("../assets/images/icon.png") },
}
