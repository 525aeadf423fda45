import js from '@eslint/js'
import prettier from 'eslint-config-prettier'
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript'
import { importX } from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const MOBILE = './src/mobile/src'

/** A feature imports only features of earlier layers. */
const FEATURE_LAYERS = [
  ['core'],
  ['settings', 'billing'],
  ['session'],
  ['music', 'meter'],
  ['effects'],
  ['playlists', 'vocal-removal', 'recordings', 'repeat'],
  ['system-controls', 'analytics', 'speaker'],
]

/** Directories of the mobile app that each directory must not import. */
const FORBIDDEN_IMPORTS = {
  services: ['screens', 'navigation', 'features', 'components', 'native'],
  components: ['screens', 'navigation', 'features', 'native'],
  features: ['screens', 'navigation', 'components', 'native'],
  screens: ['native'],
  navigation: ['native'],
  native: ['screens', 'navigation', 'features', 'components'],
}

const PHONE_ONLY_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  '@sentry/react-native',
  'onnxruntime-react-native',
  'react-native-audio-api',
  'react-native-bootsplash',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-share',
]

const zones = [
  { target: './src', from: ['./dev', './tests', './bin'] },
  { target: ['./src', './dev', './tests', './bin'], from: './bench' },
  { target: './tests/support', from: ['./dev', './bin'] },
  {
    target: ['./dev', './bin', './tests/support'],
    from: './tests',
    except: ['./support'],
  },
  { target: './dev/fakes', from: './dev', except: ['./fakes'] },
  { target: './dev/browser', from: './dev', except: ['./browser', './fakes'] },
  { target: './src/dsp', from: './src', except: ['./dsp'] },
  { target: './src/api-schema', from: './src', except: ['./api-schema'] },
  { target: './src/mobile/App.tsx', from: `${MOBILE}/native` },
  ...Object.entries(FORBIDDEN_IMPORTS).map(([directory, forbidden]) => ({
    target: `${MOBILE}/${directory}`,
    from: forbidden.map((name) => `${MOBILE}/${name}`),
  })),
  ...FEATURE_LAYERS.flatMap((layer, layerIndex) =>
    layer.map((feature) => ({
      target: `${MOBILE}/features/${feature}`,
      from: `${MOBILE}/features`,
      except: [feature, ...FEATURE_LAYERS.slice(0, layerIndex).flat()],
    }))
  ),
]

export default defineConfig(
  globalIgnores(['**/build', '**/Pods', '.cache', 'test-results']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { globals: globals.node },
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: 'tsconfig.json' }),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    ignores: ['src/mobile/src/native/**'],
    rules: { 'no-restricted-imports': ['error', ...PHONE_ONLY_LIBRARIES] },
  },
  {
    files: ['{src/mobile,dev/browser}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    // Metro, Babel and the React Native CLI load their configuration as CommonJS.
    files: ['src/mobile/*.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.test.{ts,tsx}', 'tests/e2e/**'],
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { zones: [{ target: '.', from: './bench' }] },
      ],
      '@typescript-eslint/no-explicit-any': 'off',
    },
  },
  prettier
)
