#pragma once

#include <audioapi/core/utils/Constants.h>

#include <array>

#include "codec/StereoFrame.h"
#include "concurrency/RingBuffer.h"

namespace belter {

/** Carries the DSP module's recording bus from the audio thread to the recorder's thread. */
struct RecordingTap {
  /** Each block names its rate, because a route change can rebuild the graph during a recording. */
  struct Block {
    int sampleRate;
    int frameCount;
    std::array<StereoFrame, audioapi::RENDER_QUANTUM_SIZE> frames;
  };

  /** Audio thread only. */
  void writeBlock(const float* const channels[2], int frameCount, int sampleRate) {
    if (!isEnabled || hasOverflowed) return;
    Block block{sampleRate, frameCount, {}};
    for (int index = 0; index < frameCount; index++)
      block.frames[index] = {channels[0][index], channels[1][index]};
    hasOverflowed = blocks.writeItems({&block, 1}) == 0;
  }

  /** 10.9 s at 48 kHz. */
  RingBuffer<Block, 4096> blocks;
  std::atomic<bool> isEnabled = false;
  std::atomic<bool> hasOverflowed = false;
};

}  // namespace belter
