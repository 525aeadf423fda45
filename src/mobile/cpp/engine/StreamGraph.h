#pragma once

#include <memory>
#include <optional>
#include <string>

namespace audioapi {
class AudioContext;
class AudioRecorder;
class RecorderAdapterNode;
}  // namespace audioapi

namespace belter {

class DspNode;
class FilePlayer;
class MicPackingNode;
class PlayerNode;
struct DspControls;
struct RecordingTap;

/**
 * The device streams and the nodes between them, at one sample rate. Control thread only.
 *
 *     mic → adapter → packing ─┐
 *     music player ────────────┴→ DSP ─┬→ route mute → output
 *     recording player ────────────────┘
 */
class StreamGraph {
 public:
  /** Starts the output. */
  StreamGraph(
      int sampleRate,
      DspControls& controls,
      RecordingTap& recordingTap,
      FilePlayer& musicPlayer,
      FilePlayer& recordingPlayer);
  StreamGraph(const StreamGraph&) = delete;
  /** Returns after the last audio callback. */
  ~StreamGraph();

  void startMic(int inputDeviceId, bool isInputShared);
  void stopMic();
  bool hasMic() const { return recorder_ != nullptr; }

  int getSampleRate() const;
  /** False once the system has stopped the output, as in an interruption. */
  bool isRunning() const;
  uint32_t getOutputQuantumCount() const;
  /** Counts the quanta that contained mic input since `startMic`. */
  uint32_t getInputQuantumCount() const;
  std::optional<std::string> getTrapMessage() const;

 private:
  template <typename Node, typename... Arguments>
  std::shared_ptr<Node> createNode(Arguments&&... arguments);

  const std::shared_ptr<audioapi::AudioContext> context_;
  // The library destroys a node that has neither an owner nor a connected input.
  std::shared_ptr<DspNode> dspNode_;
  std::shared_ptr<PlayerNode> musicNode_;
  std::shared_ptr<PlayerNode> recordingNode_;
  std::shared_ptr<audioapi::RecorderAdapterNode> adapterNode_;
  std::shared_ptr<MicPackingNode> packingNode_;
  std::shared_ptr<audioapi::AudioRecorder> recorder_;
};

}  // namespace belter
