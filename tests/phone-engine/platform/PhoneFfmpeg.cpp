// The Linux FFmpeg has every demuxer and decoder. These definitions take precedence over the shared
// libraries' own, and know only those of the build that react-native-audio-api ships to phones.
#include <algorithm>
#include <vector>

#include "codec/Ffmpeg.h"

namespace {

constexpr const char* DEMUXER_NAMES[] = {"mov", "mp3", "hls", "aac", "ac3", "eac3", "mpegts"};
constexpr const char* DECODER_NAMES[] = {"aac", "mp3", "flac", "alac"};
constexpr unsigned MIN_PROBE_BYTES = 2048;

/** The start of `FFInputFormat` in libavformat/demux.h. No public function probes one demuxer. */
struct InternalInputFormat {
  AVInputFormat format;
  AVCodecID rawCodecId;
  int privateDataSize;
  int flags;
  int (*scoreProbeData)(const AVProbeData*);
};
static_assert(LIBAVFORMAT_VERSION_MAJOR == 62);

const AVInputFormat* findBestDemuxer(const AVProbeData& data, int scoreThreshold) {
  const AVInputFormat* bestFormat = nullptr;
  for (const char* name : DEMUXER_NAMES) {
    const AVInputFormat* format = av_find_input_format(name);
    const int score = reinterpret_cast<const InternalInputFormat*>(format)->scoreProbeData(&data);
    if (score > scoreThreshold) bestFormat = format;
    scoreThreshold = std::max(scoreThreshold, score);
  }
  return bestFormat;
}

}  // namespace

const AVCodec* avcodec_find_decoder(AVCodecID id) {
  for (const char* name : DECODER_NAMES) {
    const AVCodec* codec = avcodec_find_decoder_by_name(name);
    if (codec->id == id) return codec;
  }
  return nullptr;
}

/** Like FFmpeg's, doubles the data until a score is high, and accepts any score at the end. */
int av_probe_input_buffer(
    AVIOContext* file,
    const AVInputFormat** format,
    const char* url,
    void*,
    unsigned offset,
    unsigned maxByteCount) {
  for (unsigned byteCount = MIN_PROBE_BYTES;; byteCount *= 2) {
    std::vector<uint8_t> bytes(byteCount + AVPROBE_PADDING_SIZE);
    avio_seek(file, offset, SEEK_SET);
    const int readCount = std::max(0, avio_read(file, bytes.data(), byteCount));
    const bool isLast = avio_feof(file) || offset + byteCount >= maxByteCount;
    *format = findBestDemuxer({url, bytes.data(), readCount}, isLast ? 0 : AVPROBE_SCORE_RETRY);
    if (*format) return 0;
    if (isLast) return AVERROR_INVALIDDATA;
  }
}
