// Ownership and error handling for the FFmpeg build that react-native-audio-api ships.
#pragma once

extern "C" {
#include <libavcodec/avcodec.h>
#include <libavformat/avformat.h>
#include <libswresample/swresample.h>
}

#include <memory>
#include <stdexcept>
#include <string>

namespace belter {

template <auto release>
struct FfmpegDeleter {
  template <typename Resource>
  void operator()(Resource* resource) const {
    release(&resource);
  }
};

using CodecContextPointer = std::unique_ptr<AVCodecContext, FfmpegDeleter<avcodec_free_context>>;
using DemuxerPointer = std::unique_ptr<AVFormatContext, FfmpegDeleter<avformat_close_input>>;
using FramePointer = std::unique_ptr<AVFrame, FfmpegDeleter<av_frame_free>>;
using PacketPointer = std::unique_ptr<AVPacket, FfmpegDeleter<av_packet_free>>;
using ResamplerPointer = std::unique_ptr<SwrContext, FfmpegDeleter<swr_free>>;

/** Messages never contain a path, because they reach crash reports. */
struct FfmpegError : std::runtime_error {
  FfmpegError(const char* operation, int code);
  bool isStorageFull() const;
  int code;
};

/** Returns `result`, or throws `FfmpegError` if it is negative. */
int checkResult(int result, const char* operation);

/** Opens an MP4, MP3 or ADTS file, detected by its content from `probeOffset` on. */
DemuxerPointer openDemuxer(const std::string& path, unsigned probeOffset = 0);

}  // namespace belter
