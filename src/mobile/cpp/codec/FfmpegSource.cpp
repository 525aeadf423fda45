extern "C" {
#include <libavutil/intreadwrite.h>
}

#include <algorithm>
#include <cmath>
#include <span>
#include <string_view>
#include <tuple>

#include "codec/PcmSource.h"

namespace belter {

namespace {

/** MP3 and AAC frames depend on the frames before them. */
constexpr double SEEK_PREROLL_MS = 300;

/** Sample entry types of FairPlay, Audible and Common Encryption. */
constexpr uint32_t PROTECTED_CODEC_TAGS[] = {
    MKTAG('d', 'r', 'm', 's'), MKTAG('a', 'a', 'v', 'd'), MKTAG('e', 'n', 'c', 'a')};

/** The default audio track ranks highest, unless only another one has a decoder. */
auto rankStream(const AVStream* stream) {
  return std::tuple(
      stream->codecpar->codec_type == AVMEDIA_TYPE_AUDIO,
      avcodec_find_decoder(stream->codecpar->codec_id) != nullptr,
      (stream->disposition & AV_DISPOSITION_DEFAULT) != 0);
}

class FfmpegSource : public PcmSource {
 public:
  explicit FfmpegSource(DemuxerPointer demuxer) : demuxer_(std::move(demuxer)) {
    checkResult(avformat_find_stream_info(demuxer_.get(), nullptr), "avformat_find_stream_info");
    selectAudioStream();
    openDecoder();
    isMp4_ = std::string_view(demuxer_->iformat->name).starts_with("mov");
    startTimestamp_ =
        stream_->start_time == AV_NOPTS_VALUE ? 0 : std::max<int64_t>(stream_->start_time, 0);
    const bool isIndexed = isMp4_ && stream_->duration > 0;
    info_ = {
        .extension = isMp4_ ? "m4a" : demuxer_->iformat->name,
        .durationMs = (isIndexed ? getIndexedDuration() : scanDuration()) * getMsPerTimestamp(),
    };
  }

  const AudioFileInfo& getInfo() const override { return info_; }

  std::optional<PcmChunk> readChunk() override {
    while (decodeFrame()) {
      if (auto chunk = cropFrame()) return chunk;
    }
    return std::nullopt;
  }

  void seek(double positionMs) override {
    const int64_t timestamp =
        startTimestamp_ + std::llround((positionMs - SEEK_PREROLL_MS) / getMsPerTimestamp());
    // Only MP4 has packets before timestamp 0: the encoder's priming.
    const int64_t target = isMp4_ ? timestamp : std::max<int64_t>(timestamp, 0);
    checkResult(
        av_seek_frame(demuxer_.get(), stream_->index, target, AVSEEK_FLAG_BACKWARD),
        "av_seek_frame");
    avcodec_flush_buffers(decoder_.get());
    seekPositionMs_ = positionMs;
  }

 private:
  double getMsPerTimestamp() const { return 1000 * av_q2d(stream_->time_base); }

  void selectAudioStream() {
    const std::span streams(demuxer_->streams, demuxer_->nb_streams);
    if (!streams.empty()) stream_ = std::ranges::max(streams, {}, rankStream);
    if (!stream_ || stream_->codecpar->codec_type != AVMEDIA_TYPE_AUDIO) {
      throw UnplayableFileError(UnplayableFileError::NOT_AUDIO);
    }
    for (AVStream* stream : streams) {
      if (stream != stream_) stream->discard = AVDISCARD_ALL;
    }
    if (std::ranges::count(PROTECTED_CODEC_TAGS, stream_->codecpar->codec_tag) > 0) {
      throw UnplayableFileError(UnplayableFileError::PROTECTED);
    }
  }

  void openDecoder() {
    const AVCodec* codec = avcodec_find_decoder(stream_->codecpar->codec_id);
    if (!codec) throw UnplayableFileError(UnplayableFileError::UNSUPPORTED_CODEC);
    decoder_.reset(avcodec_alloc_context3(codec));
    checkResult(
        avcodec_parameters_to_context(decoder_.get(), stream_->codecpar),
        "avcodec_parameters_to_context");
    decoder_->pkt_timebase = stream_->time_base;
    if (avcodec_open2(decoder_.get(), codec, nullptr) < 0) {
      throw UnplayableFileError(UnplayableFileError::UNSUPPORTED_CODEC);
    }
  }

  /** The index of a truncated file also lists the packets that are missing. */
  int64_t getIndexedDuration() const {
    const int64_t fileSize = avio_size(demuxer_->pb);
    int64_t duration = stream_->duration;
    for (int index = avformat_index_get_entries_count(stream_) - 1; index >= 0; index--) {
      const AVIndexEntry* entry = avformat_index_get_entry(stream_, index);
      if (entry->pos + entry->size <= fileSize) break;
      duration = entry->timestamp - startTimestamp_;
    }
    return duration;
  }

  /** A Xing header is wrong for a truncated file, and FFmpeg's estimate is wrong for VBR. */
  int64_t scanDuration() {
    int64_t duration = 0;
    while (readPacket()) duration += packet_->duration - getTrimmedDuration();
    if (duration <= 0) throw UnplayableFileError(UnplayableFileError::NOT_AUDIO);
    seek(0);
    return duration;
  }

  /** Returns the encoder's priming and padding that the decoder removes from the current packet. */
  int64_t getTrimmedDuration() const {
    const uint8_t* counts =
        av_packet_get_side_data(packet_.get(), AV_PKT_DATA_SKIP_SAMPLES, nullptr);
    if (!counts || decoder_->sample_rate <= 0) return 0;
    return av_rescale_q(
        AV_RL32(counts) + AV_RL32(counts + 4), {1, decoder_->sample_rate}, stream_->time_base);
  }

  bool readPacket() {
    do {
      av_packet_unref(packet_.get());
      const int result = av_read_frame(demuxer_.get(), packet_.get());
      // Invalid data is what the demuxers report at the end of a file that was cut short.
      if (result == AVERROR_EOF || result == AVERROR_INVALIDDATA) return false;
      checkResult(result, "av_read_frame");
    } while (packet_->stream_index != stream_->index);
    if (av_packet_get_side_data(packet_.get(), AV_PKT_DATA_ENCRYPTION_INFO, nullptr)) {
      throw UnplayableFileError(UnplayableFileError::PROTECTED);
    }
    return true;
  }

  /** A packet that fails to decode is skipped, so one damaged frame does not end the song. */
  bool decodeFrame() {
    while (avcodec_receive_frame(decoder_.get(), frame_.get()) < 0) {
      if (!readPacket()) {
        avcodec_send_packet(decoder_.get(), nullptr);
        return avcodec_receive_frame(decoder_.get(), frame_.get()) == 0;
      }
      avcodec_send_packet(decoder_.get(), packet_.get());
    }
    return true;
  }

  /** Removes what precedes the seek position, and the padding of an MP4 file's last packet. */
  std::optional<PcmChunk> cropFrame() const {
    const auto getFrameOffset = [&](double positionMs) {
      const double frameStartMs = (frame_->pts - startTimestamp_) * getMsPerTimestamp();
      const double offset = std::round((positionMs - frameStartMs) * frame_->sample_rate / 1000);
      return static_cast<int>(std::clamp<double>(offset, 0, frame_->nb_samples));
    };
    const bool hasTimestamp = frame_->pts != AV_NOPTS_VALUE;
    const int startOffset = hasTimestamp ? getFrameOffset(seekPositionMs_) : 0;
    const int endOffset =
        hasTimestamp && isMp4_ ? getFrameOffset(info_.durationMs) : frame_->nb_samples;
    if (startOffset >= endOffset) return std::nullopt;

    const PcmFormat format{
        static_cast<AVSampleFormat>(frame_->format), frame_->ch_layout.nb_channels,
        frame_->sample_rate};
    const int planeCount = av_sample_fmt_is_planar(format.sampleFormat) ? format.channelCount : 1;
    const int stride =
        av_get_bytes_per_sample(format.sampleFormat) * format.channelCount / planeCount;
    PcmChunk chunk{.format = format, .planes = {}, .frameCount = endOffset - startOffset};
    for (int index = 0; index < planeCount; index++) {
      chunk.planes.push_back(frame_->extended_data[index] + startOffset * stride);
    }
    return chunk;
  }

  DemuxerPointer demuxer_;
  AVStream* stream_ = nullptr;
  CodecContextPointer decoder_;
  PacketPointer packet_{av_packet_alloc()};
  FramePointer frame_{av_frame_alloc()};
  AudioFileInfo info_;
  bool isMp4_ = false;
  int64_t startTimestamp_ = 0;
  double seekPositionMs_ = 0;
};

}  // namespace

std::unique_ptr<PcmSource> openFfmpegSource(const std::string& path, unsigned probeOffset) {
  return std::make_unique<FfmpegSource>(openDemuxer(path, probeOffset));
}

}  // namespace belter
