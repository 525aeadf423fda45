#include "engine/PlatformControls.h"

#include <audioapi/core/DeviceStreams.h>

#include <atomic>
#include <mutex>

#include "BelterAudioControl.h"

namespace {

// The route is muted while these differ.
std::atomic<int> muteGeneration = 0;
std::atomic<int> clearedMuteGeneration = 0;
std::atomic<bool> hasStreamRestarted = false;
std::mutex closeMicMutex;
std::list<std::function<void()>> closeMicHandlers;

}  // namespace

void BelterSetRouteMuted() {
  muteGeneration++;
}

void BelterCloseMic() {
  const std::lock_guard lock(closeMicMutex);
  for (const auto& handleRequest : closeMicHandlers) handleRequest();
}

namespace belter {

bool isRouteMuted() {
  return muteGeneration != clearedMuteGeneration;
}

int getRouteMuteGeneration() {
  return muteGeneration;
}

void clearRouteMute(int generation) {
  // A mute between the comparison and the store still holds, because it changes `muteGeneration`.
  if (generation == muteGeneration) clearedMuteGeneration = generation;
}

void installStreamRestartHandler() {
  audioapi::setStreamRestartHandler([] {
    BelterSetRouteMuted();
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
