#include "recording/MixRecorder.h"

#include <utility>

#include "recording/finalizeRecording.h"

namespace belter {

void MixRecorder::start(const std::string& path) {
  if (path_) throw std::logic_error("start was called before the previous recording's stop");
  writer_.emplace(path, Mp4Layout::FRAGMENTED);
  path_ = path;
  resampler_ = StereoResampler(CODEC_SAMPLE_RATE);
  tap_.blocks.discardItems();
  tap_.hasOverflowed = false;
  tap_.isEnabled = true;
}

bool MixRecorder::handleTick() {
  if (writer_) drainTap(false);
  return writer_.has_value();
}

void MixRecorder::stop() {
  if (!path_) return;
  tap_.isEnabled = false;
  if (writer_) drainTap(true);
  finalizeRecording(*std::exchange(path_, std::nullopt));
}

void MixRecorder::drainTap(bool isFinal) {
  // Continuing after an overflow would hide a gap in the recording.
  std::optional<AbortCause> abortCause;
  if (tap_.hasOverflowed) abortCause = AbortCause::WRITE_FAILED;
  const bool isEnding = isFinal || abortCause;
  try {
    std::vector<StereoFrame> frames;
    RecordingTap::Block block;
    while (tap_.blocks.readItems({&block, 1}) > 0) {
      const auto* samples = reinterpret_cast<const uint8_t*>(block.frames.data());
      resampler_.convertChunk(
          {{AV_SAMPLE_FMT_FLT, 2, block.sampleRate}, {samples}, block.frameCount}, frames);
    }
    if (isEnding) resampler_.flushFrames(frames);
    writer_->writeFrames(frames);
    if (isEnding) writer_->finishFile();
  } catch (const FfmpegError& error) {
    abortCause = error.isStorageFull() ? AbortCause::STORAGE_FULL : AbortCause::WRITE_FAILED;
  } catch (const std::exception&) {
    abortCause = AbortCause::WRITE_FAILED;
  }

  if (isFinal || abortCause) {
    tap_.isEnabled = false;
    writer_.reset();
  }
  if (abortCause) handleAbort_(*abortCause);
}

}  // namespace belter
