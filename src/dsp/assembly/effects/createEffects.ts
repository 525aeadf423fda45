import { PitchContext } from '../pitch/modes/PitchContext'
import { AutoTune } from './AutoTune'
import { BabyVoice } from './BabyVoice'
import { Chipmunk } from './Chipmunk'
import { Deep } from './Deep'
import { Echo } from './Echo'
import { Effect } from './Effect'
import { EightBitRetro } from './EightBitRetro'
import { FighterPilot } from './FighterPilot'
import { Girl } from './Girl'
import { Megaphone } from './Megaphone'
import { Monster } from './Monster'
import { OldRadio } from './OldRadio'
import { Reverb } from './Reverb'
import { Robot } from './Robot'
import { Telephone } from './Telephone'
import { Underwater } from './Underwater'

/** In the order of `EFFECTS` in src/effectCatalog.ts. */
export function createEffects(
  sampleRate: f32,
  context: PitchContext
): Effect[] {
  return [
    new Echo(sampleRate),
    new Reverb(sampleRate),
    new Monster(sampleRate, context),
    new Underwater(sampleRate),
    new BabyVoice(sampleRate, context),
    new AutoTune(sampleRate, context),
    new Robot(sampleRate, context),
    new Chipmunk(sampleRate, context),
    new Deep(sampleRate, context),
    new Girl(sampleRate, context),
    new Megaphone(sampleRate),
    new Telephone(sampleRate),
    new OldRadio(sampleRate),
    new EightBitRetro(sampleRate),
    new FighterPilot(sampleRate),
  ]
}
