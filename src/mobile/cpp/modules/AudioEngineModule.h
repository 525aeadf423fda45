#pragma once

#include <BelterSpecsJSI.h>

#include "engine/LiveEngine.h"
#include "engine/PlatformControls.h"
#include "modules/runOnQueue.h"
#include "recording/MixRecorder.h"

namespace belter {

/** Implements NativeAudioEngine.ts: runs `LiveEngine` and `MixRecorder`, each on its own thread. */
class AudioEngineModule : public react::NativeAudioEngineCxxSpec<AudioEngineModule>,
                          private LiveEngine::Listener {
 public:
  explicit AudioEngineModule(std::shared_ptr<react::CallInvoker> jsInvoker);
  ~AudioEngineModule() override;

  void setParameter(jsi::Runtime& runtime, int id, double value);
  double getMeasurement(jsi::Runtime& runtime, int id);
  double getRouteMuteGeneration(jsi::Runtime& runtime);
  void clearRouteMute(jsi::Runtime& runtime, int generation);

  react::AsyncPromise<> openOutput(jsi::Runtime& runtime, int sampleRate);
  react::AsyncPromise<> openMic(jsi::Runtime& runtime, int sampleRate, int inputDeviceId);
  react::AsyncPromise<> closeMic(jsi::Runtime& runtime);
  react::AsyncPromise<> setInputShared(jsi::Runtime& runtime, bool isShared);
  react::AsyncPromise<> restartStreams(jsi::Runtime& runtime, int sampleRate, int inputDeviceId);
  react::AsyncPromise<bool> closeIdleOutput(jsi::Runtime& runtime);

  react::AsyncPromise<double> loadPlayer(
      jsi::Runtime& runtime, int playerIndex, std::string path, double gain);
  react::AsyncPromise<> startPlayer(jsi::Runtime& runtime, int playerIndex);
  react::AsyncPromise<> pausePlayer(jsi::Runtime& runtime, int playerIndex);
  react::AsyncPromise<> seekPlayer(jsi::Runtime& runtime, int playerIndex, double positionMs);
  react::AsyncPromise<> unloadPlayer(jsi::Runtime& runtime, int playerIndex);

  react::AsyncPromise<> startRecording(jsi::Runtime& runtime, std::string path);
  react::AsyncPromise<> stopRecording(jsi::Runtime& runtime);
  react::AsyncPromise<bool> recoverRecording(jsi::Runtime& runtime, std::string path);

 private:
  void handleStatus() override { emitOnStatus(); }
  void handleFailure(const std::string& message) override { emitOnFailure(message); }
  void handleIdle() override { emitOnIdle(); }
  void handleStreamsRestarted() override { emitOnStreamsRestarted(); }
  void handlePlayerProgress(int playerIndex, double positionMs) override;
  void handlePlayerEnd(int playerIndex) override {
    emitOnPlayerEnd(static_cast<double>(playerIndex));
  }
  void handlePlayerFailure(int playerIndex, const std::string& message) override;

  LiveEngine engine_;
  MixRecorder recorder_;
  // Declared after what their tasks use, so that the threads end first.
  SerialQueue controlQueue_;
  SerialQueue recorderQueue_;
  CloseMicSubscription closeMicSubscription_;
};

}  // namespace belter
