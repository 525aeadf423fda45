const path = require('node:path')

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod 4 uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', { alias: { '@': path.join(__dirname, 'src') } }],
    // The worklets plugin must run last.
    'react-native-worklets/plugin',
  ],
}
