#pragma once

#include <array>
#include <optional>
#include <span>
#include <vector>

#include "codec/StereoFrame.h"

namespace belter {

/** Integrated loudness as in ITU-R BS.1770-4, and the sample peak, of stereo at 44.1 kHz. */
class LoudnessMeter {
 public:
  /** 100 ms, the step between the standard's 400 ms gating blocks. */
  static constexpr size_t STEP_FRAMES = 4410;

  /** @param frames `STEP_FRAMES` frames. A shorter last step counts only towards the peak. */
  void addStep(std::span<const StereoFrame> frames);

  /** Empty if no block passes the absolute gate. */
  std::optional<double> computeIntegratedLufs() const;
  float getPeak() const { return peak_; }

 private:
  /** The two delay elements of each of the two biquad sections. */
  using FilterState = std::array<std::array<double, 2>, 2>;

  double addSample(float sample, FilterState& state);

  FilterState leftState_{};
  FilterState rightState_{};
  std::vector<double> stepPowers_;
  float peak_ = 0;
};

}  // namespace belter
