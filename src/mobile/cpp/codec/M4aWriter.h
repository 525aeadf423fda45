#pragma once

#include "codec/AacEncoder.h"
#include "codec/Mp4Muxer.h"

namespace belter {

/** Encodes stereo at `CODEC_SAMPLE_RATE` into an .m4a file of exactly the length written. */
class M4aWriter {
 public:
  M4aWriter(const std::string& path, Mp4Layout layout);

  void writeFrames(std::span<const StereoFrame> frames);
  void finishFile();

 private:
  void writePacket(std::span<const uint8_t> packet);

  std::unique_ptr<AacEncoder> encoder_;
  Mp4Muxer muxer_;
  int64_t inputFrameCount_ = 0;
  int64_t packetStartFrame_;
};

}  // namespace belter
