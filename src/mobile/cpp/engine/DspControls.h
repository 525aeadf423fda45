#pragma once

#include <array>
#include <atomic>
#include <cmath>

#include "DspAbi.h"

namespace belter {

/** The values that cross between JavaScript and the audio thread. They outlast each graph. */
struct DspControls {
  static_assert(std::atomic<float>::is_always_lock_free);

  DspControls() {
    for (auto& parameter : parameters) parameter = NAN;
  }

  /** Indexed by `ParameterId`. NaN leaves the module's default. */
  std::array<std::atomic<float>, PARAMETER_COUNT> parameters;
  /** Indexed by `MeasurementId`. */
  std::array<std::atomic<float>, MEASUREMENT_COUNT> measurements{};
};

}  // namespace belter
