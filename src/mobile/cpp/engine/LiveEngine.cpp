#include "engine/LiveEngine.h"

#include <utility>

#include "BelterAudioControl.h"
#include "engine/PlatformControls.h"

namespace belter {

namespace {

constexpr std::chrono::milliseconds MIC_START_TIMEOUT{3000};
/** The voice fade, and the buffers that it passes through before the speaker. */
constexpr std::chrono::milliseconds VOICE_FADE_DELAY{MIC_FADE_MS + 30};

}  // namespace

LiveEngine::LiveEngine(Listener& listener, Sleeper sleeper)
    : listener_(listener), sleeper_(std::move(sleeper)) {
  installStreamRestartHandler();
}

FilePlayer& LiveEngine::getPlayer(int playerIndex) {
  if (playerIndex < 0 || playerIndex >= std::ssize(players_)) {
    throw std::out_of_range("playerIndex must be 0 or 1, got " + std::to_string(playerIndex));
  }
  return players_[playerIndex];
}

void LiveEngine::openOutput(int sampleRate) {
  if (!isRunningAt(sampleRate)) rebuildGraph(sampleRate);
  idleTickCount_ = 0;
}

void LiveEngine::openMic(int sampleRate, int inputDeviceId) {
  inputDeviceId_ = inputDeviceId;
  openOutput(sampleRate);
  if (!graph_->hasMic()) startMic();
}

void LiveEngine::closeMic() {
  if (!isMicOpen_) return;
  setMicOpen(false);
  if (graph_->isRunning()) sleeper_.sleepFor(VOICE_FADE_DELAY);
  if (!closeIdleOutput()) graph_->stopMic();
}

void LiveEngine::setInputShared(bool isShared) {
  if (std::exchange(isInputShared_, isShared) == isShared || !isMicOpen_) return;
  setMicOpen(false);
  graph_->stopMic();
  startMic();
}

void LiveEngine::restartStreams(int sampleRate, int inputDeviceId) {
  inputDeviceId_ = inputDeviceId;
  if (!graph_) return;
  BelterSetRouteMuted();
  if (restartCooldownTicks_ > 0 && isRunningAt(sampleRate)) {
    // A voice that was muted for the new route must be silent before the route mute is cleared.
    sleeper_.sleepFor(VOICE_FADE_DELAY);
    return;
  }
  // A new route also has a new feedback path, so nothing in the DSP instance is worth keeping.
  rebuildGraph(sampleRate);
  restartCooldownTicks_ = RESTART_COOLDOWN_TICKS;
}

bool LiveEngine::closeIdleOutput() {
  if (!isOutputNeeded()) closeGraph();
  return !graph_;
}

void LiveEngine::closeGraph() {
  graph_.reset();
  setMicOpen(false);
  for (auto& measurement : controls_.measurements) measurement = 0;
}

bool LiveEngine::handleTick() {
  if (!graph_) return false;
  if (const auto message = detectFailure()) {
    failEngine(*message);
    return false;
  }

  for (int index = 0; index < std::ssize(players_); index++) updatePlayer(index);
  if (isMicOpen_) listener_.handleStatus();

  if (restartCooldownTicks_ > 0) restartCooldownTicks_--;
  if (takeStreamRestart()) {
    ticksUntilRestartReport_ = RESTART_REPORT_TICKS;
  } else if (ticksUntilRestartReport_ > 0 && --ticksUntilRestartReport_ == 0 && isRouteMuted()) {
    listener_.handleStreamsRestarted();
  }

  idleTickCount_ = isOutputNeeded() ? 0 : idleTickCount_ + 1;
  if (idleTickCount_ == IDLE_TICKS) listener_.handleIdle();
  return true;
}

bool LiveEngine::isRunningAt(int sampleRate) const {
  return graph_ && graph_->getSampleRate() == sampleRate && graph_->isRunning();
}

bool LiveEngine::isOutputNeeded() const {
  return isMicOpen_ || std::ranges::any_of(players_, &FilePlayer::isPlaying);
}

void LiveEngine::rebuildGraph(int sampleRate) {
  const bool wasMicOpen = isMicOpen_;
  const bool wasInUse = isOutputNeeded();
  closeGraph();
  outputStall_ = {};
  idleTickCount_ = 0;
  try {
    for (FilePlayer& player : players_) player.prepareForGraph(sampleRate);
    graph_.emplace(sampleRate, controls_, recordingTap_, players_[0], players_[1]);
    if (wasMicOpen) startMic();
  } catch (const std::exception& error) {
    if (wasInUse) failEngine(error.what());
    throw;
  }
}

void LiveEngine::startMic() {
  graph_->startMic(inputDeviceId_, isInputShared_);
  if (!sleeper_.waitUntil(
          [this] { return graph_->getInputQuantumCount() > 0; }, MIC_START_TIMEOUT)) {
    graph_->stopMic();
    throw std::runtime_error(
        "the input stream delivered no frames within " + std::to_string(MIC_START_TIMEOUT.count()) +
        " ms");
  }
  inputStall_ = {};
  setMicOpen(true);
}

void LiveEngine::setMicOpen(bool isOpen) {
  isMicOpen_ = isOpen;
  controls_.parameters[IS_MIC_OPEN_PARAMETER_ID] = isOpen;
}

void LiveEngine::failEngine(const std::string& message) {
  closeGraph();
  for (FilePlayer& player : players_) player.pause();
  listener_.handleFailure(message);
}

bool LiveEngine::StallDetector::detectStall(bool isExpectedToRun, uint32_t quantumCount) {
  const bool hasAdvanced = std::exchange(lastQuantumCount, quantumCount) != quantumCount;
  tickCount = isExpectedToRun && !hasAdvanced ? tickCount + 1 : 0;
  return tickCount >= STALL_TICKS;
}

// The library only logs a stream that it cannot reopen, so the engine watches for progress.
std::optional<std::string> LiveEngine::detectFailure() {
  if (auto message = graph_->getTrapMessage()) return message;
  if (outputStall_.detectStall(isOutputNeeded(), graph_->getOutputQuantumCount())) {
    return "the output stream stopped requesting frames";
  }
  if (inputStall_.detectStall(isMicOpen_, graph_->getInputQuantumCount())) {
    return "the input stream stopped delivering frames";
  }
  return std::nullopt;
}

void LiveEngine::updatePlayer(int playerIndex) {
  FilePlayer& player = players_[playerIndex];
  if (!player.isPlaying()) return;
  try {
    player.fillBuffer();
  } catch (const std::exception& error) {
    player.pause();
    listener_.handlePlayerFailure(playerIndex, error.what());
    return;
  }
  listener_.handlePlayerProgress(playerIndex, player.getPositionMs());
  if (player.hasEnded()) {
    player.pause();
    listener_.handlePlayerEnd(playerIndex);
  }
}

}  // namespace belter
