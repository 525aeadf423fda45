#pragma once

#include <ReactCommon/TurboModule.h>

#include <map>

#include "concurrency/SerialQueue.h"

/**
 * A JavaScript runtime with React Native's TurboModule binding; a reload replaces it. Except for
 * `invokeAsync`, its methods run on `jsQueue`.
 */
class JsInstance : public facebook::react::CallInvoker,
                   public std::enable_shared_from_this<JsInstance> {
 public:
  explicit JsInstance(belter::SerialQueue& jsQueue) : jsQueue_(jsQueue) {}

  void runBundle(const std::string& path);
  /** Calls the bundle's global `receiveMessage`. */
  void deliverMessage(const std::string& message);
  /** Destroys the runtime, and with it the modules. Later calls of `invokeAsync` are dropped. */
  void invalidate();

  void invokeAsync(facebook::react::CallFunc&& call) noexcept override;
  void invokeSync(facebook::react::CallFunc&& call) override;

 private:
  std::shared_ptr<facebook::react::TurboModule> getModule(const std::string& name);

  belter::SerialQueue& jsQueue_;
  std::unique_ptr<facebook::jsi::Runtime> runtime_;
  std::map<std::string, std::shared_ptr<facebook::react::TurboModule>> modules_;
};
