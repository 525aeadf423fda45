#include "engine/PlatformControls.h"

#include <audioapi/core/DeviceStreams.h>

#include <atomic>
#include <mutex>

#include "BelterAudioControl.h"

namespace {

std::atomic<bool> routeMute = false;
std::atomic<bool> hasStreamRestarted = false;
std::mutex closeMicMutex;
std::list<std::function<void()>> closeMicHandlers;

}  // namespace

void BelterSetRouteMuted(bool isMuted) {
  routeMute = isMuted;
}

void BelterCloseMic() {
  const std::lock_guard lock(closeMicMutex);
  for (const auto& handleRequest : closeMicHandlers) handleRequest();
}

namespace belter {

bool isRouteMuted() {
  return routeMute;
}

void installStreamRestartHandler() {
  audioapi::setStreamRestartHandler([] {
    routeMute = true;
    hasStreamRestarted = true;
  });
}

bool takeStreamRestart() {
  return hasStreamRestarted.exchange(false);
}

CloseMicSubscription::CloseMicSubscription(std::function<void()> handleRequest) {
  const std::lock_guard lock(closeMicMutex);
  entry_ = closeMicHandlers.insert(closeMicHandlers.end(), std::move(handleRequest));
}

CloseMicSubscription::~CloseMicSubscription() {
  const std::lock_guard lock(closeMicMutex);
  closeMicHandlers.erase(entry_);
}

}  // namespace belter
