#include "codec/LoudnessMeter.h"

#include <algorithm>
#include <cmath>
#include <numeric>

namespace belter {

namespace {

struct Biquad {
  double b0, b1, b2, a1, a2;
};

/** The standard's high shelf and high-pass, transformed from 48 kHz to 44.1 kHz. */
constexpr Biquad K_WEIGHTING[] = {
    {1.5308412301, -2.6509799952, 1.1690790799, -1.6636551133, 0.7125954281},
    {1, -2, 1, -1.9891696736, 0.9891990358},
};
constexpr size_t STEPS_PER_BLOCK = 4;
constexpr double ABSOLUTE_GATE_LUFS = -70;
constexpr double RELATIVE_GATE_LU = -10;

double convertToLufs(double power) {
  return -0.691 + 10 * std::log10(power);
}

double computeMean(std::span<const double> values) {
  return std::accumulate(values.begin(), values.end(), 0.0) / values.size();
}

}  // namespace

void LoudnessMeter::addStep(std::span<const StereoFrame> frames) {
  double energy = 0;
  for (const auto [left, right] : frames) {
    energy += addSample(left, leftState_) + addSample(right, rightState_);
  }
  if (frames.size() == STEP_FRAMES) stepPowers_.push_back(energy / STEP_FRAMES);
}

/** Returns the square of the weighted sample. A non-finite sample plays as silence. */
double LoudnessMeter::addSample(float sample, FilterState& state) {
  if (!std::isfinite(sample)) sample = 0;
  peak_ = std::max(peak_, std::abs(sample));
  double input = sample;
  for (size_t index = 0; index < state.size(); index++) {
    const auto [b0, b1, b2, a1, a2] = K_WEIGHTING[index];
    const double output = b0 * input + state[index][0];
    state[index] = {b1 * input - a1 * output + state[index][1], b2 * input - a2 * output};
    input = output;
  }
  return input * input;
}

std::optional<double> LoudnessMeter::computeIntegratedLufs() const {
  std::vector<double> blockPowers;
  for (size_t index = 0; index + STEPS_PER_BLOCK <= stepPowers_.size(); index++) {
    blockPowers.push_back(computeMean(std::span(stepPowers_).subspan(index, STEPS_PER_BLOCK)));
  }
  const auto applyGate = [&](double gateLufs) {
    std::erase_if(blockPowers, [=](double power) { return convertToLufs(power) <= gateLufs; });
  };
  applyGate(ABSOLUTE_GATE_LUFS);
  if (blockPowers.empty()) return std::nullopt;
  applyGate(convertToLufs(computeMean(blockPowers)) + RELATIVE_GATE_LU);
  return convertToLufs(computeMean(blockPowers));
}

}  // namespace belter
