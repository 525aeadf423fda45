#pragma once

#include <chrono>
#include <functional>
#include <thread>

namespace belter {

/** Lets the control thread wait for the audio thread, which must not take a lock to signal it. */
struct Sleeper {
  static constexpr std::chrono::milliseconds POLL_INTERVAL{2};

  /** Returns false if `timeout` passed first. */
  bool waitUntil(const std::function<bool()>& isDone, std::chrono::milliseconds timeout) const {
    for (; !isDone(); timeout -= POLL_INTERVAL) {
      if (timeout.count() <= 0) return false;
      sleepFor(POLL_INTERVAL);
    }
    return true;
  }

  std::function<void(std::chrono::milliseconds)> sleepFor = [](std::chrono::milliseconds duration) {
    std::this_thread::sleep_for(duration);
  };
};

}  // namespace belter
