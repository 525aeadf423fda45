#include "Harness.h"

#include <sstream>

#include "concurrency/SerialQueue.h"

Harness harness;

namespace {

void writeJsonValue(const auto& value) {
  std::cout << std::boolalpha << std::setprecision(12) << value;
}

void writeJsonValue(const std::string& text) {
  std::ostringstream escaped;
  for (const unsigned char character : text) {
    if (character < ' ' || character == '"' || character == '\\') {
      escaped << "\\u" << std::hex << std::setfill('0') << std::setw(4) << int{character};
    } else {
      escaped << character;
    }
  }
  std::cout << '"' << escaped.str() << '"';
}

}  // namespace

void Harness::emitEvent(const std::string& type, Fields fields) const {
  fields.insert({{"type", type}, {"frame", outputFrameCount}, {"timeMs", timeMs}});
  char separator = '{';
  for (const auto& [name, value] : fields) {
    std::cout << std::exchange(separator, ',') << std::quoted(name) << ':';
    std::visit([](const auto& content) { writeJsonValue(content); }, value);
  }
  std::cout << '}' << std::endl;
}

void Harness::advanceTime(double durationMs, const std::function<void()>& handleTick) {
  for (const double endTimeMs = timeMs + durationMs; timeMs < endTimeMs - 1e-6;) {
    advanceQuantum();
    if (handleTick && timeMs >= lastTickTimeMs + belter::TICK_INTERVAL.count()) {
      lastTickTimeMs = timeMs;
      handleTick();
    }
  }
}

const audioapi::DSPAudioBuffer& Harness::advanceQuantum() {
  const audioapi::DSPAudioBuffer& output = device.advanceQuantum();
  outputFrameCount += SimulatedDevice::QUANTUM_FRAMES;
  timeMs += 1000.0 * SimulatedDevice::QUANTUM_FRAMES / device.getSampleRate();
  if (outputFile.is_open()) {
    float samples[2 * SimulatedDevice::QUANTUM_FRAMES];
    output.interleaveTo(samples, SimulatedDevice::QUANTUM_FRAMES);
    outputFile.write(reinterpret_cast<const char*>(samples), sizeof samples);
  }
  return output;
}

int main() {
  addDeviceCommands();
  addEngineCommands();
  addCodecCommands();
  addQueueCommands();
  for (std::string line; std::getline(std::cin, line);) {
    std::istringstream stream(line);
    stream.exceptions(std::ios::failbit);
    Arguments arguments{stream};
    const auto& runCommand = harness.commands.at(arguments.readString());
    try {
      runCommand(arguments);
    } catch (const std::exception& error) {
      harness.emitEvent("rejection", {{"message", error.what()}});
    }
  }
}
