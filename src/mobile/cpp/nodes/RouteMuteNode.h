#pragma once

#include "engine/GainRamp.h"
#include "engine/PlatformControls.h"
#include "nodes/FixedChannelNode.h"

namespace belter {

/** Applies the route mute: at once, since a fade-out would already play on the new route. */
class RouteMuteNode : public FixedChannelNode {
 public:
  explicit RouteMuteNode(const ContextPointer& context) : FixedChannelNode(context, 2, 2) {}

 private:
  void renderQuantum(int frameCount) override {
    if (isRouteMuted()) {
      ramp_.gain = 0;
      return;
    }
    for (int index = 0; index < frameCount; index++) {
      const float gain = ramp_.advanceFrame(true);
      getOutput(0)[index] = gain * getInput(0)[index];
      getOutput(1)[index] = gain * getInput(1)[index];
    }
  }

  GainRamp ramp_{.gain = 1};
};

}  // namespace belter
