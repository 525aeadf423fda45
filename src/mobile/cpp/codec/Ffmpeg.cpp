#include "codec/Ffmpeg.h"

#include <cerrno>

namespace belter {

namespace {

constexpr unsigned MAX_PROBE_BYTES = 4 << 20;

std::string describeError(int code) {
  char description[AV_ERROR_MAX_STRING_SIZE] = {};
  av_strerror(code, description, sizeof description);
  return description;
}

}  // namespace

FfmpegError::FfmpegError(const char* operation, int code)
    : std::runtime_error(std::string(operation) + " failed: " + describeError(code)), code(code) {}

bool FfmpegError::isStorageFull() const {
  return code == AVERROR(ENOSPC) || code == AVERROR(EDQUOT) || code == AVERROR(EFBIG);
}

int checkResult(int result, const char* operation) {
  if (result < 0) throw FfmpegError(operation, result);
  return result;
}

DemuxerPointer openDemuxer(const std::string& path, unsigned probeOffset) {
  const std::string url = "file:" + path;

  // avformat_open_input would let the extension influence the detection.
  AVIOContext* file = nullptr;
  checkResult(avio_open(&file, url.c_str(), AVIO_FLAG_READ), "avio_open");
  const AVInputFormat* format = nullptr;
  const int probeResult =
      av_probe_input_buffer(file, &format, "", nullptr, probeOffset, probeOffset + MAX_PROBE_BYTES);
  avio_closep(&file);
  checkResult(probeResult, "av_probe_input_buffer");

  // The build also has the HLS demuxer, with which an imported playlist could request any URL.
  AVDictionary* options = nullptr;
  av_dict_set(&options, "format_whitelist", "mov,mp3,aac", 0);
  AVFormatContext* demuxer = nullptr;
  const int openResult = avformat_open_input(&demuxer, url.c_str(), format, &options);
  av_dict_free(&options);
  checkResult(openResult, "avformat_open_input");
  return DemuxerPointer(demuxer);
}

}  // namespace belter
