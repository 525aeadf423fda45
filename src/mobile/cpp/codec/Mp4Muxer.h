#pragma once

#include <span>

#include "codec/Ffmpeg.h"

namespace belter {

enum class Mp4Layout {
  /** One index, written last. Every player accepts it, but none before it is finished. */
  INDEXED,
  /** Self-contained fragments of 0.5 s, each handed to the operating system when complete. */
  FRAGMENTED,
};

/** Writes the packets of an `AacEncoder` to an .m4a file. */
class Mp4Muxer {
 public:
  Mp4Muxer(const std::string& path, Mp4Layout layout);

  /** @param startFrame Negative for priming, which the edit list then excludes from playback. */
  void writePacket(std::span<const uint8_t> data, int64_t startFrame, int64_t frameCount);
  void finishFile();

 private:
  struct ContextDeleter {
    void operator()(AVFormatContext* context) const;
  };

  std::unique_ptr<AVFormatContext, ContextDeleter> context_;
  PacketPointer packet_{av_packet_alloc()};
};

}  // namespace belter
