#include "SimulatedDevice.h"

SimulatedDevice device;

bool SimulatedDevice::startOutput(RenderCallback render, int sampleRate) {
  const std::lock_guard lock(mutex);
  if (fault == "output-refused") return false;
  render_ = std::move(render);
  sampleRate_ = sampleRate;
  isOutputOpen_ = true;
  return true;
}

void SimulatedDevice::stopOutput() {
  const std::lock_guard lock(mutex);
  render_ = nullptr;
  isOutputOpen_ = false;
}

bool SimulatedDevice::startInput(
    InputCallback receiveInput, const audioapi::DeviceRecorderOptions& options) {
  const std::lock_guard lock(mutex);
  if (fault == "input-refused") {
    // On iOS one engine runs both streams, and the library stops it to attach the input.
    stopOutput();
    return false;
  }
  receiveInput_ = std::move(receiveInput);
  inputOptions = options;
  inputClock_ = 0;
  deliveredFrameCount_ = 0;
  chooseBurstSize();
  isInputOpen_ = true;
  return true;
}

void SimulatedDevice::stopInput() {
  const std::lock_guard lock(mutex);
  receiveInput_ = nullptr;
  isInputOpen_ = false;
}

const audioapi::DSPAudioBuffer& SimulatedDevice::advanceQuantum() {
  if (receiveInput_) deliverInput();
  output_->zero();
  callbackAllocationCount_ -= allocationCount;
  if (render_ && fault != "output-stalled") render_(output_, QUANTUM_FRAMES);
  callbackAllocationCount_ += allocationCount;
  return *output_;
}

void SimulatedDevice::deliverInput() {
  inputClock_ += QUANTUM_FRAMES * (1 + inputDriftPpm / 1e6);
  while (deliveredFrameCount_ + std::ssize(burst_) <= getCapturedFrameCount() &&
         fault != "input-late") {
    for (float& sample : burst_) {
      const int64_t index = deliveredFrameCount_++;
      sample = micSamples.empty() ? static_cast<float>(index % INDEX_PERIOD) / INDEX_PERIOD
                                  : micSamples[index % micSamples.size()];
    }
    callbackAllocationCount_ -= allocationCount;
    if (fault != "input-lost") receiveInput_(burst_);
    callbackAllocationCount_ += allocationCount;
    chooseBurstSize();
  }
}

void SimulatedDevice::chooseBurstSize() {
  burst_.resize(minBurstFrames + random_() % (maxBurstFrames - minBurstFrames + 1));
}
