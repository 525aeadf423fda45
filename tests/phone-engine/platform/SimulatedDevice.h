#pragma once

#include <audioapi/core/DeviceStreams.h>
#include <audioapi/utils/AudioBuffer.hpp>

#include <atomic>
#include <functional>
#include <mutex>
#include <random>
#include <span>
#include <string>
#include <vector>

/** The calling thread's heap allocations, in an executable whose `operator new` counts them. */
inline thread_local int64_t allocationCount = 0;

/**
 * An input and an output with separate clocks, advanced by the caller and not by real time. Any
 * thread may start, stop and query a stream; everything else needs `mutex`.
 */
class SimulatedDevice {
 public:
  using RenderCallback = std::function<void(std::shared_ptr<audioapi::DSPAudioBuffer>, int)>;
  using InputCallback = std::function<void(std::span<const float>)>;

  static constexpr int QUANTUM_FRAMES = 128;
  /** Without `micSamples`, each input sample is its own index modulo this, divided by this. */
  static constexpr int64_t INDEX_PERIOD = 1 << 20;

  bool startOutput(RenderCallback render, int sampleRate);
  void stopOutput();
  bool isOutputOpen() const { return isOutputOpen_; }

  bool startInput(InputCallback receiveInput, const audioapi::DeviceRecorderOptions& options);
  void stopInput();
  bool isInputOpen() const { return isInputOpen_; }

  /** Delivers the input that is due and returns the next quantum of output. */
  const audioapi::DSPAudioBuffer& advanceQuantum();

  int getSampleRate() const { return sampleRate_; }
  /** Frames that have reached the mic since `startInput`, delivered or not. */
  int64_t getCapturedFrameCount() const { return static_cast<int64_t>(inputClock_); }
  /** Heap allocations inside the input and render callbacks. */
  int64_t getCallbackAllocationCount() const { return callbackAllocationCount_; }

  std::recursive_mutex mutex;
  /** Those of the last `startInput`. */
  audioapi::DeviceRecorderOptions inputOptions;
  /** Repeated as needed. */
  std::vector<float> micSamples;
  int minBurstFrames = QUANTUM_FRAMES;
  int maxBurstFrames = QUANTUM_FRAMES;
  double inputDriftPpm = 0;
  /** "output-stalled", "input-late", "input-lost", "output-refused", "input-refused" or "none". */
  std::string fault = "none";

 private:
  void deliverInput();
  void chooseBurstSize();

  RenderCallback render_;
  InputCallback receiveInput_;
  std::atomic<bool> isOutputOpen_ = false;
  std::atomic<bool> isInputOpen_ = false;
  int sampleRate_ = 48000;
  const std::shared_ptr<audioapi::DSPAudioBuffer> output_ =
      std::make_shared<audioapi::DSPAudioBuffer>(QUANTUM_FRAMES, 2, 48000);
  std::vector<float> burst_;
  std::minstd_rand random_;
  double inputClock_ = 0;
  int64_t deliveredFrameCount_ = 0;
  int64_t callbackAllocationCount_ = 0;
};

extern SimulatedDevice device;
