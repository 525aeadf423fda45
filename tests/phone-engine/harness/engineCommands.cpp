// Commands that call the engine and the recorder as their TurboModule does, in simulated time.
#include "BelterAudioControl.h"
#include "Harness.h"
#include "engine/LiveEngine.h"
#include "engine/PlatformControls.h"
#include "recording/MixRecorder.h"
#include "recording/finalizeRecording.h"

using namespace belter;

namespace {

class EventWriter : public LiveEngine::Listener {
  void handleStatus() override { harness.emitEvent("status"); }
  void handleFailure(const std::string& message) override {
    harness.emitEvent("failure", {{"message", message}});
  }
  void handleIdle() override { harness.emitEvent("idle"); }
  void handleStreamsRestarted() override { harness.emitEvent("streams-restarted"); }
  void handlePlayerProgress(int playerIndex, double positionMs) override {
    harness.emitEvent(
        "progress", {{"playerIndex", int64_t{playerIndex}}, {"positionMs", positionMs}});
  }
  void handlePlayerEnd(int playerIndex) override {
    harness.emitEvent("end", {{"playerIndex", int64_t{playerIndex}}});
  }
  void handlePlayerFailure(int, const std::string& message) override {
    harness.emitEvent("player-failure", {{"message", message}});
  }
};

}  // namespace

void addEngineCommands() {
  static EventWriter listener;
  static LiveEngine engine(
      listener, {.sleepFor = [](auto duration) { harness.advanceTime(duration.count()); }});
  static const CloseMicSubscription subscription([] { engine.closeMic(); });
  static MixRecorder recorder(engine.getRecordingTap(), [](MixRecorder::AbortCause cause) {
    harness.emitEvent("abort", {{"isStorageFull", cause == MixRecorder::AbortCause::STORAGE_FULL}});
  });
  auto& commands = harness.commands;

  commands["advance"] = [](Arguments& arguments) {
    harness.advanceTime(arguments.readNumber(), [] {
      engine.handleTick();
      recorder.handleTick();
    });
  };
  commands["advance-without-ticks"] = [](Arguments& arguments) {
    harness.advanceTime(arguments.readNumber());
  };

  commands["set-parameter"] = [](Arguments& arguments) {
    auto& parameter = engine.getControls().parameters.at(arguments.readInteger());
    parameter = arguments.readNumber();
  };
  commands["read-measurement"] = [](Arguments& arguments) {
    const double value = engine.getControls().measurements.at(arguments.readInteger());
    harness.emitEvent("measurement", {{"value", value}});
  };
  commands["set-route-muted"] = [](Arguments&) { BelterSetRouteMuted(); };
  commands["clear-route-mute"] = [](Arguments&) { clearRouteMute(getRouteMuteGeneration()); };
  commands["open-output"] = [](Arguments& arguments) {
    engine.openOutput(arguments.readInteger());
  };
  commands["open-mic"] = [](Arguments& arguments) { engine.openMic(arguments.readInteger(), 0); };
  commands["close-mic"] = [](Arguments&) { BelterCloseMic(); };
  commands["restart-streams"] = [](Arguments& arguments) {
    engine.restartStreams(arguments.readInteger(), 0);
  };
  commands["close-idle-output"] = [](Arguments&) { engine.closeIdleOutput(); };

  commands["load"] = [](Arguments& arguments) {
    FilePlayer& player = engine.getPlayer(arguments.readInteger());
    harness.emitEvent("load", {{"durationMs", player.load(arguments.readString(), 1)}});
  };
  commands["seek"] = [](Arguments& arguments) {
    FilePlayer& player = engine.getPlayer(arguments.readInteger());
    player.seek(arguments.readNumber());
  };
  commands["play"] = [](Arguments& arguments) { engine.getPlayer(arguments.readInteger()).play(); };
  commands["pause"] = [](Arguments& arguments) {
    engine.getPlayer(arguments.readInteger()).pause();
  };
  commands["unload"] = [](Arguments& arguments) {
    engine.getPlayer(arguments.readInteger()).unload();
  };

  commands["start-recording"] = [](Arguments& arguments) {
    recorder.start(arguments.readString());
  };
  commands["stop-recording"] = [](Arguments&) { recorder.stop(); };
  commands["recover-recording"] = [](Arguments& arguments) {
    harness.emitEvent("recovery", {{"hasAudio", finalizeRecording(arguments.readString())}});
  };
}
