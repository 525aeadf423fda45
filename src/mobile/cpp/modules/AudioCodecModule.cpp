#include "modules/AudioCodecModule.h"

#include <fstream>

#include "codec/BinaryFile.h"
#include "codec/LoudnessMeter.h"

namespace belter {

using react::AsyncPromise;

namespace {

template <typename Stream>
Stream& getStream(std::map<int, Stream>& streams, int handle) {
  if (!streams.contains(handle))
    throw std::out_of_range("handle " + std::to_string(handle) + " is not open");
  return streams.at(handle);
}

}  // namespace

AsyncPromise<FileProbe> AudioCodecModule::probeFile(jsi::Runtime& runtime, std::string path) {
  return runOnQueue<FileProbe>(queue_, runtime, jsInvoker_, [=]() -> FileProbe {
    try {
      const AudioFileInfo info = PcmDecoder(path, CODEC_SAMPLE_RATE).getInfo();
      return {"ok", info.extension, info.durationMs};
    } catch (const UnplayableFileError& error) {
      return {error.status, "", 0};
    }
  });
}

AsyncPromise<FileLoudness> AudioCodecModule::measureLoudness(
    jsi::Runtime& runtime, std::string path) {
  return runOnQueue<FileLoudness>(loudnessQueue_, runtime, jsInvoker_, [=, this] {
    PcmDecoder decoder(path, CODEC_SAMPLE_RATE);
    LoudnessMeter meter;
    while (!isDestroyed_) {
      const std::vector<StereoFrame> frames = decoder.readFrames(LoudnessMeter::STEP_FRAMES);
      if (frames.empty()) return FileLoudness{meter.computeIntegratedLufs(), meter.getPeak()};
      meter.addStep(frames);
    }
    throw std::runtime_error("the module was destroyed during the measurement");
  });
}

AsyncPromise<Bytes> AudioCodecModule::readBytes(
    jsi::Runtime& runtime, std::string path, double offset, int byteCount) {
  return runOnQueue<Bytes>(queue_, runtime, jsInvoker_, [=] {
    const std::string bytes = BinaryFile(path).readBytes(offset, byteCount);
    return Bytes{std::make_shared<std::vector<char>>(bytes.begin(), bytes.end())};
  });
}

AsyncPromise<> AudioCodecModule::writeBytes(
    jsi::Runtime& runtime, std::string path, double offset, Bytes bytes) {
  return runOnQueue(queue_, runtime, jsInvoker_, [=] {
    // No single mode both creates a missing file and seeks in an existing one.
    std::ofstream(path, std::ios::app).close();
    std::fstream file(path, std::ios::binary | std::ios::in | std::ios::out);
    file.seekp(static_cast<std::streamoff>(offset));
    file.write(bytes.elements->data(), bytes.elements->size()).flush();
    if (!file) throw std::system_error(errno, std::generic_category(), "writing the file failed");
  });
}

AsyncPromise<int> AudioCodecModule::openReader(jsi::Runtime& runtime, std::string path) {
  return runOnQueue<int>(queue_, runtime, jsInvoker_, [=, this] {
    readers_.try_emplace(++lastHandle_, path, CODEC_SAMPLE_RATE);
    return lastHandle_;
  });
}

AsyncPromise<PlanarPcm> AudioCodecModule::readFrames(
    jsi::Runtime& runtime, int handle, int frameCount) {
  return runOnQueue<PlanarPcm>(queue_, runtime, jsInvoker_, [=, this] {
    if (frameCount < 0)
      throw std::out_of_range("frameCount must not be negative, got " + std::to_string(frameCount));
    const std::vector<StereoFrame> frames = getStream(readers_, handle).readFrames(frameCount);
    auto samples = std::make_shared<std::vector<float>>(2 * frames.size());
    const auto rightChannel =
        std::ranges::transform(frames, samples->begin(), &StereoFrame::left).out;
    std::ranges::transform(frames, rightChannel, &StereoFrame::right);
    return PlanarPcm{std::move(samples)};
  });
}

AsyncPromise<> AudioCodecModule::closeReader(jsi::Runtime& runtime, int handle) {
  return runOnQueue(queue_, runtime, jsInvoker_, [=, this] { readers_.erase(handle); });
}

AsyncPromise<int> AudioCodecModule::openWriter(jsi::Runtime& runtime, std::string path) {
  return runOnQueue<int>(queue_, runtime, jsInvoker_, [=, this] {
    writers_.try_emplace(++lastHandle_, path, Mp4Layout::INDEXED);
    return lastHandle_;
  });
}

AsyncPromise<> AudioCodecModule::writeFrames(jsi::Runtime& runtime, int handle, PlanarPcm pcm) {
  return runOnQueue(queue_, runtime, jsInvoker_, [=, this] {
    const std::vector<float>& samples = *pcm.elements;
    std::vector<StereoFrame> frames(samples.size() / 2);
    for (size_t index = 0; index < frames.size(); index++) {
      frames[index] = {samples[index], samples[frames.size() + index]};
    }
    getStream(writers_, handle).writeFrames(frames);
  });
}

AsyncPromise<> AudioCodecModule::closeWriter(jsi::Runtime& runtime, int handle) {
  return runOnQueue(queue_, runtime, jsInvoker_, [=, this] {
    // Extracted first, so that the encoder is released even if the file cannot be finished.
    if (auto entry = writers_.extract(handle)) entry.mapped().finishFile();
  });
}

}  // namespace belter
