#include "codec/PcmDecoder.h"

#include <algorithm>

namespace belter {

PcmDecoder::PcmDecoder(const std::string& path, int sampleRate) : resampler_(sampleRate) {
  try {
    source_ = openPcmSource(path);
    decodeFrames(1);
  } catch (const FfmpegError& error) {
    // Malformed content causes many codes, among them EINVAL and ENOMEM.
    if (error.code == AVERROR(EIO)) throw;
  }
  if (pendingFrames_.empty()) throw UnplayableFileError(UnplayableFileError::NOT_AUDIO);
}

std::vector<StereoFrame> PcmDecoder::readFrames(size_t frameCount) {
  decodeFrames(frameCount);
  const auto end = pendingFrames_.begin() + std::min(frameCount, pendingFrames_.size());
  std::vector<StereoFrame> frames(pendingFrames_.begin(), end);
  pendingFrames_.erase(pendingFrames_.begin(), end);
  return frames;
}

void PcmDecoder::seek(double positionMs, int sampleRate) {
  resampler_ = StereoResampler(sampleRate);
  pendingFrames_.clear();
  // The duration is rounded, and some decoders refuse a position past the last frame.
  isSourceExhausted_ = positionMs > 0 && positionMs >= getDurationMs() - 1;
  if (!isSourceExhausted_) source_->seek(positionMs);
}

void PcmDecoder::decodeFrames(size_t frameCount) {
  while (pendingFrames_.size() < frameCount && !isSourceExhausted_) {
    if (const auto chunk = source_->readChunk()) {
      resampler_.convertChunk(*chunk, pendingFrames_);
    } else {
      resampler_.flushFrames(pendingFrames_);
      isSourceExhausted_ = true;
    }
  }
}

}  // namespace belter
