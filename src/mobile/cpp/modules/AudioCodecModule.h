#pragma once

#include <BelterSpecsJSI.h>

#include <map>

#include "codec/M4aWriter.h"
#include "codec/PcmDecoder.h"
#include "modules/runOnQueue.h"

namespace belter {

using FileProbe =
    react::NativeAudioCodecFileProbe<std::string, std::string, double, std::string, std::string>;

/** Becomes an ArrayBuffer: the left channel's float32 samples, then the right channel's. */
struct PlanarPcm {
  std::shared_ptr<const std::vector<float>> samples;
};

}  // namespace belter

namespace facebook::react {

template <>
struct Bridging<belter::FileProbe> : NativeAudioCodecFileProbeBridging<belter::FileProbe> {};

template <>
struct Bridging<belter::PlanarPcm> {
  static belter::PlanarPcm fromJs(jsi::Runtime& runtime, const jsi::Object& value);
  static jsi::Object toJs(jsi::Runtime& runtime, const belter::PlanarPcm& pcm);
};

}  // namespace facebook::react

namespace belter {

/** Implements NativeAudioCodec.ts on one thread of its own. */
class AudioCodecModule : public react::NativeAudioCodecCxxSpec<AudioCodecModule> {
 public:
  explicit AudioCodecModule(std::shared_ptr<react::CallInvoker> jsInvoker)
      : NativeAudioCodecCxxSpec(std::move(jsInvoker)) {}

  react::AsyncPromise<FileProbe> probeFile(jsi::Runtime& runtime, std::string path);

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
  // Declared after what its tasks use, so that the thread ends first.
  SerialQueue queue_;
};

}  // namespace belter
