#include <vector>

#include "codec/AacEncoder.h"
#include "codec/Ffmpeg.h"

namespace belter {

namespace {

/** Stands in for the phones' encoders. Like theirs, its priming is not a whole number of packets.
 */
class FfmpegAacEncoder : public AacEncoder {
 public:
  FfmpegAacEncoder() {
    const AVCodec* codec = avcodec_find_encoder(AV_CODEC_ID_AAC);
    context_.reset(avcodec_alloc_context3(codec));
    context_->sample_fmt = AV_SAMPLE_FMT_FLTP;
    context_->sample_rate = CODEC_SAMPLE_RATE;
    context_->bit_rate = AAC_BIT_RATE;
    av_channel_layout_default(&context_->ch_layout, 2);
    checkResult(avcodec_open2(context_.get(), codec, nullptr), "avcodec_open2");
    pendingFrames_.resize(getPrimingFrameCount() - context_->initial_padding);
  }

  int getPrimingFrameCount() const override { return 2112; }

  void encodeFrames(
      std::span<const StereoFrame> frames, const PacketHandler& handlePacket) override {
    pendingFrames_.insert(pendingFrames_.end(), frames.begin(), frames.end());
    auto next = pendingFrames_.begin();
    while (pendingFrames_.end() - next >= AAC_PACKET_FRAMES) {
      const FramePointer frame(av_frame_alloc());
      frame->format = context_->sample_fmt;
      frame->ch_layout = context_->ch_layout;
      frame->nb_samples = AAC_PACKET_FRAMES;
      checkResult(av_frame_get_buffer(frame.get(), 0), "av_frame_get_buffer");
      for (int index = 0; index < AAC_PACKET_FRAMES; index++, next++) {
        reinterpret_cast<float*>(frame->data[0])[index] = next->left;
        reinterpret_cast<float*>(frame->data[1])[index] = next->right;
      }
      sendFrame(frame.get(), handlePacket);
    }
    pendingFrames_.erase(pendingFrames_.begin(), next);
  }

  void finishStream(const PacketHandler& handlePacket) override {
    sendFrame(nullptr, handlePacket);
  }

 private:
  void sendFrame(const AVFrame* frame, const PacketHandler& handlePacket) {
    checkResult(avcodec_send_frame(context_.get(), frame), "avcodec_send_frame");
    const PacketPointer packet(av_packet_alloc());
    while (avcodec_receive_packet(context_.get(), packet.get()) == 0) {
      handlePacket({packet->data, static_cast<size_t>(packet->size)});
    }
  }

  CodecContextPointer context_;
  std::vector<StereoFrame> pendingFrames_;
};

}  // namespace

std::unique_ptr<AacEncoder> createAacEncoder() {
  return std::make_unique<FfmpegAacEncoder>();
}

}  // namespace belter
