#pragma once

#include "engine/DspControls.h"
#include "engine/FilePlayer.h"
#include "engine/StreamGraph.h"
#include "recording/RecordingTap.h"

namespace belter {

/** Opens, supervises and closes the graph. Unless noted, methods run on the control thread. */
class LiveEngine {
 public:
  /** Called from `handleTick`, and `handleFailure` also when a rebuild ends what was running. */
  class Listener {
   public:
    virtual ~Listener() = default;
    /** Each tick while the mic is open. */
    virtual void handleStatus() = 0;
    /** The streams are closed and the players paused. */
    virtual void handleFailure(const std::string& message) = 0;
    /** The output has been open and unused for `IDLE_TICKS`. */
    virtual void handleIdle() = 0;
    /** The library reopened a stream by itself, and the route mute that this set still holds. */
    virtual void handleStreamsRestarted() = 0;
    virtual void handlePlayerProgress(int playerIndex, double positionMs) = 0;
    virtual void handlePlayerEnd(int playerIndex) = 0;
    virtual void handlePlayerFailure(int playerIndex, const std::string& message) = 0;
  };

  /** Long enough for the next song to load: an app in the background cannot reopen its session. */
  static constexpr int IDLE_TICKS = 30;
  static constexpr int STALL_TICKS = 30;
  /** Time for the platform to report a lost route, so that JavaScript learns of the loss first. */
  static constexpr int RESTART_REPORT_TICKS = 3;
  /** Reopening streams can itself raise the system event that asks for a restart. */
  static constexpr int RESTART_COOLDOWN_TICKS = 10;

  explicit LiveEngine(Listener& listener, Sleeper sleeper = {});

  /** Any thread. */
  DspControls& getControls() { return controls_; }
  /** Any thread. */
  RecordingTap& getRecordingTap() { return recordingTap_; }
  /** @param playerIndex 0 for music, 1 for recordings. */
  FilePlayer& getPlayer(int playerIndex);

  /** Keeps the current graph if it runs at `sampleRate`. */
  void openOutput(int sampleRate);
  /** Returns once mic input flows. If it throws, the mic is closed. */
  void openMic(int sampleRate, int inputDeviceId);
  /** Also closes the output if nothing plays. */
  void closeMic();
  /** A change reopens the input of an open mic. If that throws, the mic is closed. */
  void setInputShared(bool isShared);
  /**
   * Sets the route mute and rebuilds the graph, unless it has just been rebuilt at `sampleRate` and
   * runs. Has no effect if the output is closed.
   */
  void restartStreams(int sampleRate, int inputDeviceId);
  /** Closes the output unless the mic or a player uses it. Returns whether it is closed. */
  bool closeIdleOutput();
  void closeGraph();

  /** Call it at 10 Hz for as long as it returns true. */
  bool handleTick();

 private:
  /** Counts the consecutive ticks in which a quantum count has not advanced. */
  struct StallDetector {
    bool detectStall(bool isExpectedToRun, uint32_t quantumCount);
    uint32_t lastQuantumCount = 0;
    int tickCount = 0;
  };

  bool isRunningAt(int sampleRate) const;
  bool isOutputNeeded() const;
  void rebuildGraph(int sampleRate);
  void startMic();
  void setMicOpen(bool isOpen);
  void failEngine(const std::string& message);
  std::optional<std::string> detectFailure();
  void updatePlayer(int playerIndex);

  Listener& listener_;
  const Sleeper sleeper_;
  DspControls controls_;
  RecordingTap recordingTap_;
  std::array<FilePlayer, 2> players_{FilePlayer(sleeper_), FilePlayer(sleeper_)};
  std::optional<StreamGraph> graph_;

  bool isMicOpen_ = false;
  int inputDeviceId_ = 0;
  bool isInputShared_ = false;
  StallDetector outputStall_;
  StallDetector inputStall_;
  int idleTickCount_ = 0;
  int ticksUntilRestartReport_ = 0;
  int restartCooldownTicks_ = 0;
};

}  // namespace belter
