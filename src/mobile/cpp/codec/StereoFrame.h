#pragma once

namespace belter {

/** An array of these is interleaved stereo. */
struct StereoFrame {
  float left;
  float right;
};

}  // namespace belter
