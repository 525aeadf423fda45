#include "nodes/DspNode.h"

namespace belter {

DspNode::DspNode(const ContextPointer& context, DspControls& controls, RecordingTap& recordingTap)
    : FixedChannelNode(context, INPUT_CHANNEL_COUNT, 2),
      sampleRate_(static_cast<int>(context->getSampleRate())),
      controls_(controls),
      recordingTap_(recordingTap),
      instance_(sampleRate_) {
  appliedParameters_.fill(NAN);
}

std::optional<std::string> DspNode::getTrapMessage() const {
  // The audio thread writes nothing to a trapped instance, so another thread may read it.
  return hasTrapped_ ? std::optional(instance_.describeTrap()) : std::nullopt;
}

void DspNode::renderQuantum(int frameCount) {
  if (hasTrapped_) return;
  const DspInstance::Buffers& buffers = instance_.getBuffers();
  applyParameters();
  std::copy_n(getInput(0), frameCount, buffers.music[0]);
  std::copy_n(getInput(1), frameCount, buffers.music[1]);
  std::copy_n(getInput(MIC_CHANNEL), frameCount, buffers.mic);
  instance_.processBlock(frameCount);
  for (int id = 0; id < MEASUREMENT_COUNT; id++)
    controls_.measurements[id] = instance_.getMeasurement(id);

  hasTrapped_ = instance_.hasTrapped();
  if (hasTrapped_) return;
  std::copy_n(buffers.output[0], frameCount, getOutput(0));
  std::copy_n(buffers.output[1], frameCount, getOutput(1));
  recordingTap_.writeBlock(buffers.recording, frameCount, sampleRate_);
  quantumCount_++;
}

void DspNode::applyParameters() {
  for (int id = 0; id < PARAMETER_COUNT; id++) {
    const float value = controls_.parameters[id];
    if (std::isnan(value) || value == appliedParameters_[id]) continue;
    instance_.setParameter(id, value);
    appliedParameters_[id] = value;
  }
}

}  // namespace belter
