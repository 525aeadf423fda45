import { CaptureProcessor } from './CaptureProcessor'
import { DspProcessor } from './DspProcessor'
import { CAPTURE_PROCESSOR_NAME, DSP_PROCESSOR_NAME } from './protocol'

registerProcessor(DSP_PROCESSOR_NAME, DspProcessor)
registerProcessor(CAPTURE_PROCESSOR_NAME, CaptureProcessor)
