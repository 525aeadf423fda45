#pragma once

#include "codec/PcmSource.h"

namespace belter {

/** Reads any supported file as stereo at one rate. Memory use does not depend on its length. */
class PcmDecoder {
 public:
  /** @throws UnplayableFileError unless the start of the file decodes. */
  PcmDecoder(const std::string& path, int sampleRate);

  const AudioFileInfo& getInfo() const { return source_->getInfo(); }
  double getDurationMs() const { return getInfo().durationMs; }

  /** Returns fewer than `frameCount` frames only at the end of the file. */
  std::vector<StereoFrame> readFrames(size_t frameCount);

  /** Continues from `positionMs`, which must not be negative, at `sampleRate`. */
  void seek(double positionMs, int sampleRate);

 private:
  void decodeFrames(size_t frameCount);

  std::unique_ptr<PcmSource> source_;
  StereoResampler resampler_;
  std::vector<StereoFrame> pendingFrames_;
  bool isSourceExhausted_ = false;
};

}  // namespace belter
