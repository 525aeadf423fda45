// Commands that probe, decode and encode files. PCM files hold interleaved stereo float32 samples.
#include "Harness.h"
#include "codec/M4aWriter.h"
#include "codec/PcmDecoder.h"

using namespace belter;

/** Not a multiple of any codec's packet size. */
constexpr size_t CHUNK_FRAMES = 10007;

void addCodecCommands() {
  av_log_set_level(AV_LOG_QUIET);
  auto& commands = harness.commands;

  commands["probe"] = [](Arguments& arguments) {
    try {
      const auto [extension, durationMs] =
          PcmDecoder(arguments.readString(), CODEC_SAMPLE_RATE).getInfo();
      harness.emitEvent(
          "probe", {{"status", "ok"},
                    {"extension", extension},
                    {"durationMs", durationMs}});
    } catch (const UnplayableFileError& error) {
      harness.emitEvent("probe", {{"status", error.status}});
    }
  };

  commands["decode"] = [](Arguments& arguments) {
    PcmDecoder decoder(arguments.readString(), CODEC_SAMPLE_RATE);
    std::ofstream pcmFile(arguments.readString(), std::ios::binary);
    if (const double positionMs = arguments.readNumber(); positionMs >= 0) {
      decoder.seek(positionMs, CODEC_SAMPLE_RATE);
    }
    for (size_t frameCount = CHUNK_FRAMES; frameCount == CHUNK_FRAMES;) {
      const std::vector<StereoFrame> frames = decoder.readFrames(CHUNK_FRAMES);
      frameCount = frames.size();
      pcmFile.write(reinterpret_cast<const char*>(frames.data()), frameCount * sizeof(StereoFrame));
    }
  };

  commands["encode"] = [](Arguments& arguments) {
    std::ifstream pcmFile(arguments.readString(), std::ios::binary);
    M4aWriter writer(arguments.readString(), Mp4Layout::INDEXED);
    std::vector<StereoFrame> frames(CHUNK_FRAMES);
    while (pcmFile) {
      pcmFile.read(reinterpret_cast<char*>(frames.data()), frames.size() * sizeof(StereoFrame));
      writer.writeFrames(std::span(frames).first(pcmFile.gcount() / sizeof(StereoFrame)));
    }
    writer.finishFile();
  };
}
