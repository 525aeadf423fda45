const path = require('node:path')
const inlinedVariableNames = require('./environment.config')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const WORKSPACE_DIRECTORY = path.resolve(__dirname, '../..')

const defaultConfig = getDefaultConfig(__dirname)

/** Xcode and Gradle apply ENTRY_FILE to release builds too, which would then ship the fakes. */
function assertReleaseEntry(entryPath) {
  if (entryPath.startsWith(path.join(WORKSPACE_DIRECTORY, 'dev/'))) {
    throw new Error(
      `a release bundle's entry must not be in dev/, got ${entryPath}; unset ENTRY_FILE`
    )
  }
}

module.exports = mergeConfig(defaultConfig, {
  // npm hoists node_modules to the workspace root.
  watchFolders: [WORKSPACE_DIRECTORY],
  resolver: {
    // Metro crashes if CMake deletes a temporary directory just before Metro watches it.
    blockList: [
      defaultConfig.resolver.blockList,
      /\/(tests\/phone-engine\/build|\.cache\/linux-engine)\//,
    ],
  },
  // Cached modules hold the inlined values.
  cacheVersion: inlinedVariableNames.map((name) => process.env[name]).join(),
  server: {
    // Metro answers 404 for the lazy bundle of an `import()` outside the project root.
    rewriteRequestUrl: (url) => url.replace('lazy=true', 'lazy=false'),
  },
  transformer: {
    getTransformOptions(entryPaths, options, getDependencies) {
      if (!options.dev) entryPaths.forEach(assertReleaseEntry)
      return defaultConfig.transformer.getTransformOptions(
        entryPaths,
        options,
        getDependencies
      )
    },
  },
})
