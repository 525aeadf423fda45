#pragma once

#include <react/bridging/Bridging.h>

#include "concurrency/SerialQueue.h"

namespace belter {

namespace jsi = facebook::jsi;
namespace react = facebook::react;

/** Returns a promise of the result of `task`, which an exception in it rejects. */
template <typename... Result, typename Task>
react::AsyncPromise<Result...> runOnQueue(
    SerialQueue& queue,
    jsi::Runtime& runtime,
    const std::shared_ptr<react::CallInvoker>& jsInvoker,
    Task task) {
  react::AsyncPromise<Result...> promise(runtime, jsInvoker);
  queue.postTask([promise, task = std::move(task)]() mutable {
    try {
      runInPlatformScope([&] {
        if constexpr (sizeof...(Result) == 0) {
          task();
          promise.resolve();
        } else {
          promise.resolve(task());
        }
      });
    } catch (const std::exception& error) {
      promise.reject(error.what());
    }
  });
  return promise;
}

}  // namespace belter
