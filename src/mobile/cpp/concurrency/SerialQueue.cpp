#include "concurrency/SerialQueue.h"

#include <optional>

namespace belter {

SerialQueue::SerialQueue(std::function<bool()> handleTick)
    : handleTick_(std::move(handleTick)), thread_([this] { runLoop(); }) {}

SerialQueue::~SerialQueue() {
  postTask([this] { isStopping_ = true; });
  thread_.join();
}

void SerialQueue::postTask(Task task) {
  const std::lock_guard lock(mutex_);
  tasks_.push_back(std::move(task));
  condition_.notify_one();
}

void SerialQueue::runLoop() {
  using Clock = std::chrono::steady_clock;
  std::optional<Clock::time_point> tickTime;
  while (!isStopping_) {
    Task task;
    {
      std::unique_lock lock(mutex_);
      const auto hasTask = [this] { return !tasks_.empty(); };
      if (tickTime) {
        condition_.wait_until(lock, *tickTime, hasTask);
      } else {
        condition_.wait(lock, hasTask);
      }
      if (hasTask()) {
        task = std::move(tasks_.front());
        tasks_.pop_front();
      }
    }

    if (tickTime && Clock::now() >= *tickTime) {
      // Missed ticks are not made up: timeouts count ticks and must not expire in a suspended app.
      tickTime = Clock::now() + TICK_INTERVAL;
      runInPlatformScope([&] {
        if (!handleTick_()) tickTime.reset();
      });
    }
    if (task) {
      runInPlatformScope(task);
      if (handleTick_ && !tickTime) tickTime = Clock::now() + TICK_INTERVAL;
    }
  }
}

}  // namespace belter
