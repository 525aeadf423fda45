#include "SimulatedDevice.h"

#include <cstdlib>

static thread_local int64_t allocationCount = 0;

// The default `operator delete` calls `free`.
__attribute__((noinline)) void* operator new(size_t size) {
  allocationCount++;
  if (void* memory = std::malloc(size)) return memory;
  throw std::bad_alloc();
}

SimulatedDevice device;

bool SimulatedDevice::startOutput(RenderCallback render, int sampleRate) {
  if (fault == "output-refused") return false;
  render_ = std::move(render);
  sampleRate_ = sampleRate;
  return true;
}

bool SimulatedDevice::startInput(InputCallback receiveInput) {
  if (fault == "input-refused") return false;
  receiveInput_ = std::move(receiveInput);
  inputClock_ = 0;
  deliveredFrameCount_ = 0;
  chooseBurstSize();
  return true;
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
