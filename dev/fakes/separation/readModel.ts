import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { Stem } from '@/services/InferenceRuntime'
import {
  PINNED_MODEL_FILES,
  readPinnedModelFile,
} from '../../../src/mobile/separation-model/pinnedModel'
import { buildGeneratedModel } from './buildGeneratedModel'
import type { ModelKind } from './modelRoutes'

/**
 * UNPINNED_SEPARATION_MODEL_DIRECTORY replaces the pinned files with any export that has the same
 * tensor contract, for measurement. Phone builds do not read it.
 */
export async function readModel(
  kind: ModelKind,
  stem: Stem
): Promise<Uint8Array> {
  if (kind === 'generated') return buildGeneratedModel(stem)
  const file = PINNED_MODEL_FILES[stem]
  const directory = process.env.UNPINNED_SEPARATION_MODEL_DIRECTORY
  return directory
    ? readFile(join(directory, file.name))
    : readPinnedModelFile(file)
}

export type SeparationModel = { kind: ModelKind } & Record<Stem, Uint8Array>

export async function loadSeparationModel(
  kind: ModelKind
): Promise<SeparationModel> {
  return {
    kind,
    vocals: await readModel(kind, 'vocals'),
    accompaniment: await readModel(kind, 'accompaniment'),
  }
}
