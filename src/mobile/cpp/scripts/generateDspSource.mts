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

/**
 * Keeps every bounds check, but against the module's fixed memory size, which the C compiler would
 * otherwise reload after each store, and with the access's size on that constant side. Forced reads
 * serve only guard pages, which are not in use.
 */
function optimizeMemoryAccess(source: string): string {
  const pageCount = source.match(
    /wasm_rt_allocate_memory\(\S+, (\d+), \1, 0, 65536\)/
  )?.[1]
  if (!pageCount)
    throw new Error(`the memory of ${wasmPath} must have a fixed size`)
  return source
    .replaceAll(/a \+ (\(uint64_t\)sizeof\(t\)) > (mem->size)/g, 'a > $2 - $1')
    .replaceAll(/> (\(mem\)|mem)->size/g, `> ${pageCount} * 65536u`)
    .replaceAll(/^(#define \w*FORCE_READ\w*\(var\)).*$/gm, '$1')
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
  const readOutput = (fileName: string) =>
    readFileSync(join(temporaryDirectory, fileName), 'utf8')
  writeIfChanged('DspModule.c', optimizeMemoryAccess(readOutput('DspModule.c')))
  writeIfChanged('DspModule.h', readOutput('DspModule.h'))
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
