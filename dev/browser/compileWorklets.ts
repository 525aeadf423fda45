import { transformAsync } from '@babel/core'
import type { Plugin } from 'vite'

/** Runs the Babel plugin that Reanimated needs. Metro runs the same plugin for phones. */
export function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: /\/(src\/mobile|node_modules\/react-native-[\w-]+)\/.*\.[jt]sx?$/,
        code: /['"]worklet['"]|react-native-reanimated/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        })
        return { code: result?.code ?? code, map: result?.map }
      },
    },
  }
}
