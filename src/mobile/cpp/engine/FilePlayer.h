#pragma once

#include <optional>

#include "codec/PcmDecoder.h"
#include "concurrency/RingBuffer.h"
#include "engine/GainRamp.h"
#include "engine/Sleeper.h"

namespace belter {

/**
 * Streams a file to the audio thread. It is independent of the graph, so it keeps its position
 * when the graph is rebuilt. Everything but `renderFrames` runs on the control thread.
 */
class FilePlayer {
 public:
  explicit FilePlayer(const Sleeper& sleeper) : sleeper_(sleeper) {}

  /** Returns the duration in milliseconds. `gain` is linear. */
  double load(const std::string& path, float gain);
  void unload();
  /** Starts again from 0 after the end. */
  void play();
  void pause() { isPlaying_ = false; }
  void seek(double positionMs);

  bool isPlaying() const { return isPlaying_; }
  bool hasEnded() const { return isDecoderExhausted_ && frames_.getSize() == 0; }
  double getPositionMs() const;

  /** Decodes up to one second ahead. Call it several times per second during playback. */
  void fillBuffer();

  /** Call it while no graph runs. */
  void prepareForGraph(int sampleRate);

  /** Audio thread only. `output` must be zeroed. */
  void renderFrames(std::span<StereoFrame> output);

 private:
  /** 5.5 s at 48 kHz: the control thread also opens streams, which can take seconds. */
  static constexpr size_t BUFFER_FRAMES = 1 << 18;

  PcmDecoder& requireDecoder();
  void discardBuffer();

  const Sleeper& sleeper_;
  std::optional<PcmDecoder> decoder_;
  float fileGain_ = 1;
  int sampleRate_ = 48000;
  double seekPositionMs_ = 0;
  uint64_t framesSinceSeek_ = 0;
  bool isDecoderExhausted_ = false;

  RingBuffer<StereoFrame, BUFFER_FRAMES> frames_;
  std::atomic<bool> isPlaying_ = false;
  /** False once the audio thread has faded out and no longer reads `frames_`. */
  std::atomic<bool> isReading_ = false;
  GainRamp ramp_;
};

}  // namespace belter
