#include "codec/PcmDecoder.h"

extern "C" {
#include <libavutil/avstring.h>
}

#include <algorithm>

namespace belter {

namespace {

bool isValidUtf8(const std::string& text) {
  const auto* cursor = reinterpret_cast<const uint8_t*>(text.data());
  const auto* end = cursor + text.size();
  int32_t codePoint = 0;
  while (cursor < end) {
    if (av_utf8_decode(&codePoint, &cursor, end, 0) < 0) return false;
  }
  return true;
}

}  // namespace

PcmDecoder::PcmDecoder(const std::string& path, int sampleRate)
    : source_(openPcmSource(path)), resampler_(sampleRate) {
  decodeFrames(1);
  if (pendingFrames_.empty()) throw UnplayableFileError(UnplayableFileError::NOT_AUDIO);
}

AudioFileInfo PcmDecoder::getInfo() const {
  // ID3v1 and RIFF tags do not name their code page, and the file name is better than a guess.
  AudioFileInfo info = source_->getInfo();
  if (!isValidUtf8(info.title)) info.title.clear();
  if (!isValidUtf8(info.artist)) info.artist.clear();
  return info;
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
