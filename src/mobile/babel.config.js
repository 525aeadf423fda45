const path = require('node:path')
const inlinedVariableNames = require('./environment.config')

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod 4 uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', { alias: { '@': path.join(__dirname, 'src') } }],
    [
      'transform-inline-environment-variables',
      { include: inlinedVariableNames },
    ],
    // The worklets plugin must run last.
    'react-native-worklets/plugin',
  ],
}
