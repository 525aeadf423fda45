#include "modules/AudioEngineModule.h"

#include "recording/finalizeRecording.h"

namespace facebook::react {

using PlayerProgress = NativeAudioEnginePlayerProgress<int, double>;
using PlayerFailure = NativeAudioEnginePlayerFailure<int, std::string>;

template <>
struct Bridging<PlayerProgress> : NativeAudioEnginePlayerProgressBridging<PlayerProgress> {};
template <>
struct Bridging<PlayerFailure> : NativeAudioEnginePlayerFailureBridging<PlayerFailure> {};

}  // namespace facebook::react

namespace belter {

using react::AsyncPromise;

AudioEngineModule::AudioEngineModule(std::shared_ptr<react::CallInvoker> jsInvoker)
    : NativeAudioEngineCxxSpec(std::move(jsInvoker)),
      engine_(*this),
      recorder_(
          engine_.getRecordingTap(),
          [this](MixRecorder::AbortCause cause) {
            emitOnRecordingAborted(cause == MixRecorder::AbortCause::STORAGE_FULL);
          }),
      controlQueue_([this] { return engine_.handleTick(); }),
      recorderQueue_([this] { return recorder_.handleTick(); }),
      closeMicSubscription_([this] { controlQueue_.postTask([this] { engine_.closeMic(); }); }) {}

// An unfinished recording stays fragmented until the next JavaScript runtime recovers it.
AudioEngineModule::~AudioEngineModule() {
  controlQueue_.postTask([this] { engine_.closeGraph(); });
}

void AudioEngineModule::setParameter(jsi::Runtime&, int id, double value) {
  engine_.getControls().parameters.at(id) = static_cast<float>(value);
}

double AudioEngineModule::getMeasurement(jsi::Runtime&, int id) {
  return engine_.getControls().measurements.at(id);
}

double AudioEngineModule::getRouteMuteGeneration(jsi::Runtime&) {
  return belter::getRouteMuteGeneration();
}

void AudioEngineModule::clearRouteMute(jsi::Runtime&, int generation) {
  belter::clearRouteMute(generation);
}

AsyncPromise<> AudioEngineModule::openOutput(jsi::Runtime& runtime, int sampleRate) {
  return runOnQueue(
      controlQueue_, runtime, jsInvoker_, [=, this] { engine_.openOutput(sampleRate); });
}

AsyncPromise<> AudioEngineModule::openMic(
    jsi::Runtime& runtime, int sampleRate, int inputDeviceId) {
  return runOnQueue(controlQueue_, runtime, jsInvoker_, [=, this] {
    engine_.openMic(sampleRate, inputDeviceId);
  });
}

AsyncPromise<> AudioEngineModule::closeMic(jsi::Runtime& runtime) {
  return runOnQueue(controlQueue_, runtime, jsInvoker_, [this] { engine_.closeMic(); });
}

AsyncPromise<> AudioEngineModule::setInputShared(jsi::Runtime& runtime, bool isShared) {
  return runOnQueue(
      controlQueue_, runtime, jsInvoker_, [=, this] { engine_.setInputShared(isShared); });
}

AsyncPromise<> AudioEngineModule::restartStreams(
    jsi::Runtime& runtime, int sampleRate, int inputDeviceId) {
  return runOnQueue(controlQueue_, runtime, jsInvoker_, [=, this] {
    engine_.restartStreams(sampleRate, inputDeviceId);
  });
}

AsyncPromise<bool> AudioEngineModule::closeIdleOutput(jsi::Runtime& runtime) {
  return runOnQueue<bool>(
      controlQueue_, runtime, jsInvoker_, [this] { return engine_.closeIdleOutput(); });
}

AsyncPromise<double> AudioEngineModule::loadPlayer(
    jsi::Runtime& runtime, int playerIndex, std::string path, double gain) {
  return runOnQueue<double>(controlQueue_, runtime, jsInvoker_, [=, this] {
    return engine_.getPlayer(playerIndex).load(path, static_cast<float>(gain));
  });
}

AsyncPromise<> AudioEngineModule::startPlayer(jsi::Runtime& runtime, int playerIndex) {
  return runOnQueue(
      controlQueue_, runtime, jsInvoker_, [=, this] { engine_.getPlayer(playerIndex).play(); });
}

AsyncPromise<> AudioEngineModule::pausePlayer(jsi::Runtime& runtime, int playerIndex) {
  return runOnQueue(
      controlQueue_, runtime, jsInvoker_, [=, this] { engine_.getPlayer(playerIndex).pause(); });
}

AsyncPromise<> AudioEngineModule::seekPlayer(
    jsi::Runtime& runtime, int playerIndex, double positionMs) {
  return runOnQueue(controlQueue_, runtime, jsInvoker_, [=, this] {
    engine_.getPlayer(playerIndex).seek(positionMs);
  });
}

AsyncPromise<> AudioEngineModule::unloadPlayer(jsi::Runtime& runtime, int playerIndex) {
  return runOnQueue(
      controlQueue_, runtime, jsInvoker_, [=, this] { engine_.getPlayer(playerIndex).unload(); });
}

AsyncPromise<> AudioEngineModule::startRecording(jsi::Runtime& runtime, std::string path) {
  return runOnQueue(recorderQueue_, runtime, jsInvoker_, [=, this] { recorder_.start(path); });
}

AsyncPromise<> AudioEngineModule::stopRecording(jsi::Runtime& runtime) {
  return runOnQueue(recorderQueue_, runtime, jsInvoker_, [this] { recorder_.stop(); });
}

AsyncPromise<bool> AudioEngineModule::recoverRecording(jsi::Runtime& runtime, std::string path) {
  return runOnQueue<bool>(
      recorderQueue_, runtime, jsInvoker_, [=] { return finalizeRecording(path); });
}

void AudioEngineModule::handlePlayerProgress(int playerIndex, double positionMs) {
  emitOnPlayerProgress(react::PlayerProgress{playerIndex, positionMs});
}

void AudioEngineModule::handlePlayerFailure(int playerIndex, const std::string& message) {
  emitOnPlayerFailure(react::PlayerFailure{playerIndex, message});
}

}  // namespace belter
