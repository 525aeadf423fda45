#include "codec/StereoResampler.h"

extern "C" {
#include <libavutil/opt.h>
}

namespace belter {

void StereoResampler::convertChunk(const PcmChunk& chunk, std::vector<StereoFrame>& output) {
  if (!filter_ || chunk.format != inputFormat_) {
    flushFrames(output);
    configureFilter(chunk.format);
  }
  runFilter(chunk.planes.data(), chunk.frameCount, output);
}

void StereoResampler::flushFrames(std::vector<StereoFrame>& output) {
  if (filter_) runFilter(nullptr, 0, output);
  filter_.reset();
}

void StereoResampler::configureFilter(const PcmFormat& format) {
  AVChannelLayout inputLayout{};
  AVChannelLayout outputLayout{};
  av_channel_layout_default(&inputLayout, format.channelCount);
  av_channel_layout_default(&outputLayout, 2);
  SwrContext* context = nullptr;
  checkResult(
      swr_alloc_set_opts2(
          &context, &outputLayout, AV_SAMPLE_FMT_FLT, outputSampleRate_, &inputLayout,
          format.sampleFormat, format.sampleRate, 0, nullptr),
      "swr_alloc_set_opts2");
  ResamplerPointer filter(context);

  // The default matrix lowers mono by 3 dB, and lets a surround downmix exceed full scale.
  constexpr double MONO_MATRIX[] = {1, 1};
  if (format.channelCount == 1)
    checkResult(swr_set_matrix(context, MONO_MATRIX, 1), "swr_set_matrix");
  checkResult(av_opt_set_double(context, "rematrix_maxval", 1, 0), "av_opt_set_double");

  checkResult(swr_init(context), "swr_init");
  filter_ = std::move(filter);
  inputFormat_ = format;
}

void StereoResampler::runFilter(
    const uint8_t* const* planes, int frameCount, std::vector<StereoFrame>& output) {
  const int capacity =
      checkResult(swr_get_out_samples(filter_.get(), frameCount), "swr_get_out_samples");
  const size_t offset = output.size();
  output.resize(offset + capacity);
  auto* destination = reinterpret_cast<uint8_t*>(output.data() + offset);
  const int result = swr_convert(filter_.get(), &destination, capacity, planes, frameCount);
  output.resize(offset + checkResult(result, "swr_convert"));
}

}  // namespace belter
