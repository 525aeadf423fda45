// The engine's side of BelterAudioControl.h. The state is process-wide, because Swift and Kotlin
// call it before the engine exists and across JavaScript reloads.
#pragma once

#include <functional>
#include <list>

namespace belter {

bool isRouteMuted();

/** Changes each time the route mute is set. */
int getRouteMuteGeneration();

/** Has no effect if the mute has been set again since `generation`. */
void clearRouteMute(int generation);

/** Makes the library set the route mute before it reopens a stream by itself. */
void installStreamRestartHandler();

/** Returns whether the library has reopened a stream by itself since the previous call. */
bool takeStreamRestart();

/** While it exists, `BelterCloseMic` calls `handleRequest` on the caller's thread. */
class CloseMicSubscription {
 public:
  explicit CloseMicSubscription(std::function<void()> handleRequest);
  CloseMicSubscription(const CloseMicSubscription&) = delete;
  ~CloseMicSubscription();

 private:
  std::list<std::function<void()>>::iterator entry_;
};

}  // namespace belter
