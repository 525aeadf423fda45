#pragma once

#include <cstdint>
#include <functional>
#include <memory>
#include <span>

#include "codec/StereoFrame.h"

namespace belter {

inline constexpr int CODEC_SAMPLE_RATE = 44100;
inline constexpr int AAC_BIT_RATE = 192000;
inline constexpr int AAC_PACKET_FRAMES = 1024;

/** Encodes stereo at `CODEC_SAMPLE_RATE` into raw AAC-LC packets. */
class AacEncoder {
 public:
  using PacketHandler = std::function<void(std::span<const uint8_t> packet)>;

  virtual ~AacEncoder() = default;

  /** The number of decoded frames that precede the first input frame. */
  virtual int getPrimingFrameCount() const = 0;
  /** Calls `handlePacket` for each packet that is complete. */
  virtual void encodeFrames(
      std::span<const StereoFrame> frames, const PacketHandler& handlePacket) = 0;
  /** Ends the stream and calls `handlePacket` for each remaining packet. */
  virtual void finishStream(const PacketHandler& handlePacket) = 0;
};

/** Defined once per platform, on the system's encoder. */
std::unique_ptr<AacEncoder> createAacEncoder();

}  // namespace belter
