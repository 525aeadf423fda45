// Translates the built WebAssembly module to C, and its ABI constants to a C++ header.
// Usage: tsx generateDspSource.mts [output directory] [module path]
import { execFileSync } from 'node:child_process'
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import {
  MAX_SAMPLE_RATE,
  MEASUREMENT_COUNT,
  MIC_FADE_MS,
  MIN_SAMPLE_RATE,
  PARAMETER_COUNT,
  ParameterId,
} from '@belter/dsp'

const { resolve: resolveModule } = createRequire(import.meta.url)
const [
  outputDirectory = fileURLToPath(
    new URL('../build/generated', import.meta.url)
  ),
  wasmPath = resolveModule('@belter/dsp/dsp.wasm'),
] = process.argv.slice(2)

const ABI_CONSTANTS = {
  MIN_SAMPLE_RATE,
  MAX_SAMPLE_RATE,
  MIC_FADE_MS,
  PARAMETER_COUNT,
  MEASUREMENT_COUNT,
  IS_MIC_OPEN_PARAMETER_ID: ParameterId.IsMicOpen,
}

/** An unchanged file keeps its modification time, so native builds stay incremental. */
function writeIfChanged(fileName: string, content: string) {
  const path = join(outputDirectory, fileName)
  if (existsSync(path) && readFileSync(path, 'utf8') === content) return
  writeFileSync(path, content)
}

mkdirSync(outputDirectory, { recursive: true })
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'belter-wasm2c-'))
try {
  execFileSync(process.execPath, [
    resolveModule('wabt/bin/wasm2c'),
    wasmPath,
    '--module-name=dsp',
    `--output=${join(temporaryDirectory, 'DspModule.c')}`,
  ])
  for (const fileName of ['DspModule.c', 'DspModule.h']) {
    writeIfChanged(
      fileName,
      readFileSync(join(temporaryDirectory, fileName), 'utf8')
    )
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true })
}

const declarations = Object.entries(ABI_CONSTANTS).map(
  ([name, value]) => `inline constexpr int ${name} = ${value};\n`
)
writeIfChanged(
  'DspAbi.h',
  `#pragma once\n\nnamespace belter {\n${declarations.join('')}}\n`
)
