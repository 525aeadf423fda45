#pragma once

#include <react/bridging/Bridging.h>

#include "concurrency/SerialQueue.h"

namespace belter {

namespace jsi = facebook::jsi;
namespace react = facebook::react;

/**
 * Returns a promise of the result of `task`, which an exception in it rejects. It is settled on the
 * JavaScript thread, because settling releases values of a runtime that a reload may be destroying.
 */
template <typename... Result, typename Task>
react::AsyncPromise<Result...> runOnQueue(
    SerialQueue& queue,
    jsi::Runtime& runtime,
    const std::shared_ptr<react::CallInvoker>& jsInvoker,
    Task task) {
  using Promise = react::AsyncPromise<Result...>;
  Promise promise(runtime, jsInvoker);
  queue.postTask([promise, jsInvoker, task = std::move(task)]() mutable {
    std::function<void(Promise&)> settlePromise;
    try {
      runInPlatformScope([&] {
        if constexpr (sizeof...(Result) == 0) {
          task();
          settlePromise = &Promise::resolve;
        } else {
          settlePromise = [result = task()](Promise& target) { target.resolve(result); };
        }
      });
    } catch (const std::exception& error) {
      settlePromise = [reason = react::Error(error.what())](Promise& target) {
        target.reject(reason);
      };
    }
    jsInvoker->invokeAsync([promise = std::move(promise), settlePromise](jsi::Runtime&) mutable {
      settlePromise(promise);
    });
  });
  return promise;
}

}  // namespace belter
