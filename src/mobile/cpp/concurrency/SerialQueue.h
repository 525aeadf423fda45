#pragma once

#include <chrono>
#include <condition_variable>
#include <deque>
#include <functional>
#include <mutex>
#include <thread>

namespace belter {

inline constexpr std::chrono::milliseconds TICK_INTERVAL{100};

/** A thread that runs tasks in order. Tasks must not throw. */
class SerialQueue {
 public:
  using Task = std::function<void()>;

  /**
   * @param handleTick Called on the thread every `TICK_INTERVAL`. Returning false stops the ticks
   * until the next task, so that an idle app has no wake-ups.
   */
  explicit SerialQueue(std::function<bool()> handleTick = nullptr);
  /** Runs the tasks already posted, then joins the thread. */
  ~SerialQueue();

  void postTask(Task task);

 private:
  void runLoop();

  const std::function<bool()> handleTick_;
  std::mutex mutex_;
  std::condition_variable condition_;
  std::deque<Task> tasks_;
  bool isStopping_ = false;
  std::thread thread_;
};

#ifdef __APPLE__
/** Runs `task` in an autorelease pool, and rethrows an `NSException` as `std::runtime_error`. */
void runInPlatformScope(const SerialQueue::Task& task);
#else
inline void runInPlatformScope(const SerialQueue::Task& task) {
  task();
}
#endif

}  // namespace belter
