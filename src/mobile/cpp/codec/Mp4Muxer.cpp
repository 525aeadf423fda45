#include "codec/Mp4Muxer.h"

#include <algorithm>

#include "codec/AacEncoder.h"

namespace belter {

namespace {

/** ISO/IEC 14496-3 AudioSpecificConfig: AAC-LC, 44.1 kHz, two channels, 1024-frame packets. */
constexpr uint8_t AUDIO_SPECIFIC_CONFIG[] = {0x12, 0x10};

void addAacStream(AVFormatContext* context) {
  AVStream* stream = avformat_new_stream(context, nullptr);
  if (!stream) throw std::bad_alloc();
  stream->time_base = {1, CODEC_SAMPLE_RATE};
  AVCodecParameters& parameters = *stream->codecpar;
  parameters.codec_type = AVMEDIA_TYPE_AUDIO;
  parameters.codec_id = AV_CODEC_ID_AAC;
  parameters.sample_rate = CODEC_SAMPLE_RATE;
  parameters.bit_rate = AAC_BIT_RATE;
  parameters.frame_size = AAC_PACKET_FRAMES;
  av_channel_layout_default(&parameters.ch_layout, 2);
  parameters.extradata = static_cast<uint8_t*>(
      av_mallocz(sizeof AUDIO_SPECIFIC_CONFIG + AV_INPUT_BUFFER_PADDING_SIZE));
  if (!parameters.extradata) throw std::bad_alloc();
  parameters.extradata_size = sizeof AUDIO_SPECIFIC_CONFIG;
  std::ranges::copy(AUDIO_SPECIFIC_CONFIG, parameters.extradata);
}

}  // namespace

void Mp4Muxer::ContextDeleter::operator()(AVFormatContext* context) const {
  avio_closep(&context->pb);
  avformat_free_context(context);
}

Mp4Muxer::Mp4Muxer(const std::string& path, Mp4Layout layout) {
  AVFormatContext* context = nullptr;
  checkResult(
      avformat_alloc_output_context2(&context, nullptr, "mp4", nullptr),
      "avformat_alloc_output_context2");
  context_.reset(context);
  addAacStream(context);
  checkResult(avio_open(&context->pb, ("file:" + path).c_str(), AVIO_FLAG_WRITE), "avio_open");

  AVDictionary* options = nullptr;
  av_dict_set(&options, "brand", "M4A ", 0);
  av_dict_set(&options, "use_editlist", "1", 0);
  // The default, milliseconds, would round the length in the edit list.
  av_dict_set_int(&options, "movie_timescale", CODEC_SAMPLE_RATE, 0);
  if (layout == Mp4Layout::FRAGMENTED) {
    // `delay_moov` writes the header with the first fragment, when the priming is known.
    av_dict_set(&options, "movflags", "delay_moov+default_base_moof+skip_trailer", 0);
    av_dict_set_int(&options, "frag_duration", AV_TIME_BASE / 2, 0);
    context->flush_packets = 1;
  }
  const int result = avformat_write_header(context, &options);
  av_dict_free(&options);
  checkResult(result, "avformat_write_header");
}

void Mp4Muxer::writePacket(std::span<const uint8_t> data, int64_t startFrame, int64_t frameCount) {
  // av_write_frame neither modifies nor keeps the data.
  packet_->data = const_cast<uint8_t*>(data.data());
  packet_->size = static_cast<int>(data.size());
  packet_->pts = packet_->dts = startFrame;
  packet_->duration = frameCount;
  packet_->flags = AV_PKT_FLAG_KEY;
  checkResult(av_write_frame(context_.get(), packet_.get()), "av_write_frame");
}

void Mp4Muxer::finishFile() {
  checkResult(av_write_trailer(context_.get()), "av_write_trailer");
  checkResult(avio_closep(&context_->pb), "avio_closep");
}

}  // namespace belter
