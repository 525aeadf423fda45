#include "engine/FilePlayer.h"

#include <cmath>

namespace belter {

namespace {

/** Reached only if the output has stalled. */
constexpr std::chrono::milliseconds FADE_TIMEOUT{200};

StereoFrame applyGain(StereoFrame frame, float gain) {
  return {frame.left * gain, frame.right * gain};
}

}  // namespace

double FilePlayer::load(const std::string& path, float gain) {
  unload();
  fileGain_ = gain;
  decoder_.emplace(path, sampleRate_);
  fillBuffer();
  return decoder_->getDurationMs();
}

void FilePlayer::unload() {
  discardBuffer();
  decoder_.reset();
  seekPositionMs_ = 0;
}

void FilePlayer::play() {
  requireDecoder();
  if (hasEnded() && !isPlaying_) seek(0);
  isPlaying_ = true;
}

void FilePlayer::seek(double positionMs) {
  if (std::isnan(positionMs)) throw std::invalid_argument("positionMs must be a number, got NaN");
  PcmDecoder& decoder = requireDecoder();
  const bool wasPlaying = isPlaying_;
  discardBuffer();
  seekPositionMs_ = std::clamp(positionMs, 0.0, decoder.getDurationMs());
  decoder.seek(seekPositionMs_, sampleRate_);
  fillBuffer();
  isPlaying_ = wasPlaying;
}

double FilePlayer::getPositionMs() const {
  return seekPositionMs_ + 1000.0 * (framesSinceSeek_ - frames_.getSize()) / sampleRate_;
}

void FilePlayer::fillBuffer() {
  if (isDecoderExhausted_) return;
  const size_t frameCount = std::min<size_t>(sampleRate_, BUFFER_FRAMES - frames_.getSize());
  std::vector<StereoFrame> frames = requireDecoder().readFrames(frameCount);
  for (StereoFrame& frame : frames) frame = applyGain(frame, fileGain_);
  const size_t writtenCount = frames_.writeItems(frames);
  framesSinceSeek_ += writtenCount;
  isDecoderExhausted_ = writtenCount < frameCount;
}

void FilePlayer::prepareForGraph(int sampleRate) {
  ramp_.gain = 0;
  isReading_ = false;
  if (sampleRate == sampleRate_) return;
  const double positionMs = getPositionMs();
  sampleRate_ = sampleRate;
  if (decoder_) seek(positionMs);
}

void FilePlayer::renderFrames(std::span<StereoFrame> output) {
  // Set before `isPlaying_` is read, so `discardBuffer` cannot miss a read that is starting.
  isReading_ = true;
  const bool isPlaying = isPlaying_;
  if (isPlaying || ramp_.gain > 0) {
    frames_.readItems(output);
    for (StereoFrame& frame : output) frame = applyGain(frame, ramp_.advanceFrame(isPlaying));
  }
  isReading_ = ramp_.gain > 0;
}

PcmDecoder& FilePlayer::requireDecoder() {
  if (!decoder_) throw std::logic_error("the player has no file loaded");
  return *decoder_;
}

void FilePlayer::discardBuffer() {
  pause();
  sleeper_.waitUntil([this] { return !isReading_; }, FADE_TIMEOUT);
  frames_.discardItems();
  framesSinceSeek_ = 0;
  isDecoderExhausted_ = false;
}

}  // namespace belter
