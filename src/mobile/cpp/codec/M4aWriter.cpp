#include "codec/M4aWriter.h"

#include <algorithm>
#include <vector>

namespace belter {

M4aWriter::M4aWriter(const std::string& path, Mp4Layout layout)
    : encoder_(createAacEncoder()),
      muxer_(path, layout),
      packetStartFrame_(-encoder_->getPrimingFrameCount()) {}

void M4aWriter::writeFrames(std::span<const StereoFrame> frames) {
  inputFrameCount_ += frames.size();
  encoder_->encodeFrames(frames, [this](auto packet) { writePacket(packet); });
}

void M4aWriter::finishFile() {
  const auto handlePacket = [this](auto packet) { writePacket(packet); };
  // Android's encoder discards its look-ahead at the end of the stream, so silence displaces it.
  const std::vector<StereoFrame> padding(encoder_->getPrimingFrameCount() + 2 * AAC_PACKET_FRAMES);
  encoder_->encodeFrames(padding, handlePacket);
  encoder_->finishStream(handlePacket);
  muxer_.finishFile();
}

void M4aWriter::writePacket(std::span<const uint8_t> packet) {
  const int64_t frameCount =
      std::min<int64_t>(AAC_PACKET_FRAMES, inputFrameCount_ - packetStartFrame_);
  if (inputFrameCount_ == 0 || frameCount <= 0) return;
  muxer_.writePacket(packet, packetStartFrame_, frameCount);
  packetStartFrame_ += AAC_PACKET_FRAMES;
}

}  // namespace belter
