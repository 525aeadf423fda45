#pragma once

#include <vector>

#include "codec/Ffmpeg.h"
#include "codec/StereoFrame.h"

namespace belter {

struct PcmFormat {
  AVSampleFormat sampleFormat;
  int channelCount;
  int sampleRate;

  bool operator==(const PcmFormat&) const = default;
};

/** Borrowed samples: one plane if interleaved, otherwise one per channel. */
struct PcmChunk {
  PcmFormat format;
  std::vector<const uint8_t*> planes;
  int frameCount;
};

/** Converts PCM to stereo at one rate. The input format may change between chunks. */
class StereoResampler {
 public:
  explicit StereoResampler(int outputSampleRate) : outputSampleRate_(outputSampleRate) {}

  /** Appends to `output`. */
  void convertChunk(const PcmChunk& chunk, std::vector<StereoFrame>& output);

  /** Appends the frames still in the filter to `output`, and resets the filter. */
  void flushFrames(std::vector<StereoFrame>& output);

 private:
  void configureFilter(const PcmFormat& format);
  void runFilter(const uint8_t* const* planes, int frameCount, std::vector<StereoFrame>& output);

  int outputSampleRate_;
  PcmFormat inputFormat_{};
  ResamplerPointer filter_;
};

}  // namespace belter
