#pragma once

#include <memory>
#include <string>

namespace belter {

/**
 * One instance of the DSP module, compiled by wasm2c. One thread at a time may call it. Only the
 * constructor allocates. After a trap, every call has no effect.
 */
class DspInstance {
 public:
  /** Views of the module's memory, each `MAX_BLOCK_FRAMES` long. */
  struct Buffers {
    float* mic;
    float* music[2];
    const float* output[2];
    const float* recording[2];
  };

  /** @throws std::runtime_error if the module traps while it initialises. */
  explicit DspInstance(int sampleRate);
  ~DspInstance();

  const Buffers& getBuffers() const { return buffers_; }

  void setParameter(int id, float value);
  float getMeasurement(int id);
  /** @param frameCount Positive for dropped mic frames, negative for inserted ones. */
  void reportMicDiscontinuity(int frameCount);
  void processBlock(int frameCount);

  bool hasTrapped() const;
  std::string describeTrap() const;

  struct State;

 private:
  std::unique_ptr<State> state_;
  Buffers buffers_{};
};

}  // namespace belter
