#pragma once

#include <BelterSpecsJSI.h>

#include <atomic>
#include <map>
#include <optional>

#include "codec/M4aWriter.h"
#include "codec/PcmDecoder.h"
#include "modules/runOnQueue.h"

namespace belter {

using FileProbe = react::NativeAudioCodecFileProbe<std::string, std::string, double>;
using FileLoudness = react::NativeAudioCodecFileLoudness<std::optional<double>, double>;

/** Crosses to and from JavaScript as a copy in an ArrayBuffer. */
template <typename Element>
struct SharedArray {
  std::shared_ptr<const std::vector<Element>> elements;
};

/** The left channel's samples, then the right channel's. */
using PlanarPcm = SharedArray<float>;
using Bytes = SharedArray<char>;

}  // namespace belter

namespace facebook::react {

template <>
struct Bridging<belter::FileProbe> : NativeAudioCodecFileProbeBridging<belter::FileProbe> {};

template <>
struct Bridging<belter::FileLoudness>
    : NativeAudioCodecFileLoudnessBridging<belter::FileLoudness> {};

template <typename Element>
struct Bridging<belter::SharedArray<Element>> {
  static belter::SharedArray<Element> fromJs(jsi::Runtime& runtime, const jsi::Object& value) {
    if (!value.isArrayBuffer(runtime)) throw jsi::JSError(runtime, "expected an ArrayBuffer");
    const jsi::ArrayBuffer buffer = value.getArrayBuffer(runtime);
    const auto* elements = reinterpret_cast<const Element*>(buffer.data(runtime));
    return {std::make_shared<std::vector<Element>>(
        elements, elements + buffer.size(runtime) / sizeof(Element))};
  }

  static jsi::Object toJs(jsi::Runtime& runtime, const belter::SharedArray<Element>& array) {
    // Memory that the runtime allocates counts towards its next garbage collection.
    const auto byteCount = static_cast<double>(array.elements->size() * sizeof(Element));
    jsi::Object buffer = runtime.global()
                             .getPropertyAsFunction(runtime, "ArrayBuffer")
                             .callAsConstructor(runtime, byteCount)
                             .asObject(runtime);
    std::ranges::copy(
        *array.elements, reinterpret_cast<Element*>(buffer.getArrayBuffer(runtime).data(runtime)));
    return buffer;
  }
};

}  // namespace facebook::react

namespace belter {

/** Implements NativeAudioCodec.ts on two threads: one measures loudness and one does the rest. */
class AudioCodecModule : public react::NativeAudioCodecCxxSpec<AudioCodecModule> {
 public:
  explicit AudioCodecModule(std::shared_ptr<react::CallInvoker> jsInvoker)
      : NativeAudioCodecCxxSpec(std::move(jsInvoker)) {}
  ~AudioCodecModule() override { isDestroyed_ = true; }

  react::AsyncPromise<FileProbe> probeFile(jsi::Runtime& runtime, std::string path);
  react::AsyncPromise<FileLoudness> measureLoudness(jsi::Runtime& runtime, std::string path);

  react::AsyncPromise<Bytes> readBytes(
      jsi::Runtime& runtime, std::string path, double offset, int byteCount);
  react::AsyncPromise<> writeBytes(
      jsi::Runtime& runtime, std::string path, double offset, Bytes bytes);

  react::AsyncPromise<int> openReader(jsi::Runtime& runtime, std::string path);
  react::AsyncPromise<PlanarPcm> readFrames(jsi::Runtime& runtime, int handle, int frameCount);
  react::AsyncPromise<> closeReader(jsi::Runtime& runtime, int handle);

  react::AsyncPromise<int> openWriter(jsi::Runtime& runtime, std::string path);
  react::AsyncPromise<> writeFrames(jsi::Runtime& runtime, int handle, PlanarPcm pcm);
  react::AsyncPromise<> closeWriter(jsi::Runtime& runtime, int handle);

 private:
  int lastHandle_ = 0;
  std::map<int, PcmDecoder> readers_;
  std::map<int, M4aWriter> writers_;
  /** Ends a measurement, for which the destructor would otherwise wait. */
  std::atomic<bool> isDestroyed_ = false;
  // Declared after what their tasks use, so that the threads end first.
  SerialQueue queue_;
  SerialQueue loudnessQueue_;
};

}  // namespace belter
