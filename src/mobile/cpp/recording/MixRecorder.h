#pragma once

#include <functional>
#include <optional>

#include "codec/M4aWriter.h"
#include "codec/StereoResampler.h"
#include "recording/RecordingTap.h"

namespace belter {

/** Writes a `RecordingTap` to an .m4a file. One thread, not the audio thread, calls it. */
class MixRecorder {
 public:
  enum class AbortCause { STORAGE_FULL, WRITE_FAILED };
  /** Writing has ended by itself. `stop` still finalises the audio written until then. */
  using AbortHandler = std::function<void(AbortCause cause)>;

  MixRecorder(RecordingTap& tap, AbortHandler handleAbort)
      : tap_(tap), handleAbort_(std::move(handleAbort)) {}

  void start(const std::string& path);
  /** Encodes what the tap holds. Returns whether it is still recording. */
  bool handleTick();
  /** Idempotent. Leaves no file if no audio was recorded. */
  void stop();

 private:
  void drainTap(bool isFinal);

  RecordingTap& tap_;
  const AbortHandler handleAbort_;
  std::optional<std::string> path_;
  std::optional<M4aWriter> writer_;
  StereoResampler resampler_{CODEC_SAMPLE_RATE};
};

}  // namespace belter
