// Runs the TurboModules' thread, in real time.
#include <future>

#include "Harness.h"
#include "concurrency/SerialQueue.h"

void addQueueCommands() {
  // Every second tick asks for no more. The log is read after the thread has ended.
  harness.commands["run-serial-queue"] = [](Arguments&) {
    std::string log;
    {
      std::promise<void> tickPromises[2];
      int tickCount = 0;
      belter::SerialQueue queue([&] {
        log += "tick ";
        if (++tickCount % 2 == 0) tickPromises[tickCount / 2 - 1].set_value();
        return tickCount % 2 == 1;
      });
      for (auto& promise : tickPromises) {
        const auto ticksEnded = promise.get_future();
        queue.postTask([&] { log += "task "; });
        ticksEnded.wait();
        std::this_thread::sleep_for(3 * belter::TICK_INTERVAL);
      }
    }
    harness.emitEvent("queue", {{"message", log}});
  };
}
