#pragma once

#include <algorithm>

namespace belter {

/** A linear fade between silence and unity gain, of about 10 ms at 48 kHz. */
struct GainRamp {
  static constexpr float STEP = 1.0f / 512;

  float advanceFrame(bool isAudible) {
    gain = std::clamp(gain + (isAudible ? STEP : -STEP), 0.0f, 1.0f);
    return gain;
  }

  float gain = 0;
};

}  // namespace belter
