#pragma once

#include <audioapi/utils/AudioBuffer.hpp>

#include <atomic>
#include <functional>
#include <random>
#include <span>
#include <string>
#include <vector>

/** An input and an output with separate clocks, advanced by the caller and not by real time. */
class SimulatedDevice {
 public:
  using RenderCallback = std::function<void(std::shared_ptr<audioapi::DSPAudioBuffer>, int)>;
  using InputCallback = std::function<void(std::span<const float>)>;

  static constexpr int QUANTUM_FRAMES = 128;
  /** Without `micSamples`, each input sample is its own index modulo this, divided by this. */
  static constexpr int64_t INDEX_PERIOD = 1 << 20;

  bool startOutput(RenderCallback render, int sampleRate);
  void stopOutput() { render_ = nullptr; }
  bool isOutputOpen() const { return render_ != nullptr; }

  bool startInput(InputCallback receiveInput);
  void stopInput() { receiveInput_ = nullptr; }
  bool isInputOpen() const { return receiveInput_ != nullptr; }

  /** Delivers the input that is due and returns the next quantum of output. */
  const audioapi::DSPAudioBuffer& advanceQuantum();

  int getSampleRate() const { return sampleRate_; }
  /** Frames that have reached the mic since `startInput`, delivered or not. */
  int64_t getCapturedFrameCount() const { return static_cast<int64_t>(inputClock_); }
  /** Heap allocations inside the input and render callbacks. */
  int64_t getCallbackAllocationCount() const { return callbackAllocationCount_; }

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
