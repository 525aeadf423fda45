#pragma once

#include <optional>

#include "dsp/DspInstance.h"
#include "engine/DspControls.h"
#include "nodes/FixedChannelNode.h"
#include "recording/RecordingTap.h"

namespace belter {

/** Hosts the DSP module. Input channels 0 and 1 are the music. After a trap it outputs silence. */
class DspNode : public FixedChannelNode {
 public:
  static constexpr int MIC_CHANNEL = 2;
  static constexpr int INPUT_CHANNEL_COUNT = 3;

  DspNode(const ContextPointer& context, DspControls& controls, RecordingTap& recordingTap);

  /** Audio thread only, before the affected quantum. */
  void reportMicDiscontinuity(int frameCount) { instance_.reportMicDiscontinuity(frameCount); }

  uint32_t getQuantumCount() const { return quantumCount_; }
  std::optional<std::string> getTrapMessage() const;

 private:
  void renderQuantum(int frameCount) override;
  void applyParameters();

  const int sampleRate_;
  DspControls& controls_;
  RecordingTap& recordingTap_;
  DspInstance instance_;
  std::array<float, PARAMETER_COUNT> appliedParameters_;
  std::atomic<uint32_t> quantumCount_ = 0;
  std::atomic<bool> hasTrapped_ = false;
};

}  // namespace belter
