#include "modules/AudioCodecModule.h"

namespace facebook::react {

belter::PlanarPcm Bridging<belter::PlanarPcm>::fromJs(
    jsi::Runtime& runtime, const jsi::Object& value) {
  if (!value.isArrayBuffer(runtime)) throw jsi::JSError(runtime, "pcm must be an ArrayBuffer");
  const jsi::ArrayBuffer buffer = value.getArrayBuffer(runtime);
  const auto* samples = reinterpret_cast<const float*>(buffer.data(runtime));
  return {std::make_shared<std::vector<float>>(
      samples, samples + buffer.size(runtime) / sizeof(float))};
}

jsi::Object Bridging<belter::PlanarPcm>::toJs(jsi::Runtime& runtime, const belter::PlanarPcm& pcm) {
  // Memory that the runtime allocates counts towards its next garbage collection.
  const auto byteCount = static_cast<double>(pcm.samples->size() * sizeof(float));
  jsi::Object buffer = runtime.global()
                           .getPropertyAsFunction(runtime, "ArrayBuffer")
                           .callAsConstructor(runtime, byteCount)
                           .asObject(runtime);
  std::ranges::copy(
      *pcm.samples, reinterpret_cast<float*>(buffer.getArrayBuffer(runtime).data(runtime)));
  return buffer;
}

}  // namespace facebook::react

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
      return {"ok", info.extension, info.durationMs, info.title, info.artist};
    } catch (const UnplayableFileError& error) {
      return {error.status, "", 0, "", ""};
    }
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
    const std::vector<float>& samples = *pcm.samples;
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
