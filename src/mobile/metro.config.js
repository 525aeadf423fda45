const path = require('node:path')
const inlinedVariableNames = require('./environment.config')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists node_modules to the workspace root.
  watchFolders: [path.resolve(__dirname, '../..')],
  // Cached modules hold the inlined values.
  cacheVersion: inlinedVariableNames.map((name) => process.env[name]).join(),
})
