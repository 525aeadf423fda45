#pragma once

#include <array>

#include "engine/FilePlayer.h"
#include "nodes/FixedChannelNode.h"

namespace belter {

/**
 * Outputs a `FilePlayer`. It stays enabled while silent, which keeps the library calling the nodes
 * after it, so their fades and tails complete.
 */
class PlayerNode : public FixedChannelNode {
 public:
  PlayerNode(const ContextPointer& context, FilePlayer& player)
      : FixedChannelNode(context, 1, 2), player_(player) {}

 private:
  void renderQuantum(int frameCount) override {
    std::array<StereoFrame, audioapi::RENDER_QUANTUM_SIZE> frames{};
    player_.renderFrames(std::span(frames).first(frameCount));
    float* left = getOutput(0);
    float* right = getOutput(1);
    for (int index = 0; index < frameCount; index++) {
      left[index] = frames[index].left;
      right[index] = frames[index].right;
    }
  }

  FilePlayer& player_;
};

}  // namespace belter
