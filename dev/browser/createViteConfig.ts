import { fileURLToPath } from 'node:url'
import type { InlineConfig } from 'vite'
import { rnw } from 'vite-plugin-rnw'
import type { SeparationModel } from '../fakes/separation/readModel'
import { serveSeparationModel } from './separation/serveSeparationModel'
import { compileWorklets } from './compileWorklets'

const resolvePath = (path: string) =>
  fileURLToPath(new URL(path, import.meta.url))

interface ViteOptions {
  port: number
  /** Target of the `/v1` proxy. */
  backendUrl: string
  separationModel: Promise<SeparationModel>
}

export function createViteConfig({
  port,
  backendUrl,
  separationModel,
}: ViteOptions): InlineConfig {
  const serverOptions = {
    port,
    strictPort: true,
    proxy: { '/v1': backendUrl },
    // SharedArrayBuffer needs cross-origin isolation.
    headers: {
      'Cross-Origin-Opener-Policy': 'same-origin',
      'Cross-Origin-Embedder-Policy': 'require-corp',
    },
  }
  return {
    configFile: false,
    root: resolvePath('.'),
    plugins: [
      compileWorklets(),
      rnw(),
      // rnw() defines `global` as `window`, which workers and audio worklets lack.
      {
        name: 'define-global',
        config: () => ({ define: { global: 'globalThis' } }),
      },
      serveSeparationModel(separationModel),
    ],
    resolve: { alias: { '@': resolvePath('../../src/mobile/src') } },
    optimizeDeps: {
      // Vite does not scan workers, and reloads the page when it discovers a dependency later.
      include: [
        'mediabunny',
        'music-metadata',
        'strtok3',
        '@mediabunny/aac-encoder',
        '@alexanderolsen/libsamplerate-js',
      ],
      rolldownOptions: { plugins: [compileWorklets()] },
    },
    build: {
      outDir: resolvePath(`../../build/browser-${port}`),
      emptyOutDir: true,
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
    },
    server: serverOptions,
    preview: serverOptions,
  }
}
