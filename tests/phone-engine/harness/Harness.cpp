#include "Harness.h"

#include <sstream>

#include "concurrency/SerialQueue.h"

Harness harness;

namespace {

void writeJsonValue(std::ostream& stream, const auto& value) {
  stream << std::boolalpha << std::dec << std::setprecision(12) << value;
}

void writeJsonValue(std::ostream& stream, const std::string& text) {
  stream << '"';
  for (const unsigned char character : text) {
    if (character < ' ' || character == '"' || character == '\\') {
      stream << "\\u" << std::hex << std::setfill('0') << std::setw(4) << int{character};
    } else {
      stream << character;
    }
  }
  stream << '"';
}

}  // namespace

void writeLine(const std::string& line) {
  static std::mutex mutex;
  const std::lock_guard lock(mutex);
  std::cout << line << std::endl;
}

void Harness::emitEvent(const std::string& type, Fields fields) const {
  fields.insert({{"type", type}, {"frame", outputFrameCount}, {"timeMs", timeMs}});
  std::ostringstream line;
  char separator = '{';
  for (const auto& [name, value] : fields) {
    line << std::exchange(separator, ',') << std::quoted(name) << ':';
    std::visit([&](const auto& content) { writeJsonValue(line, content); }, value);
  }
  writeLine(line.str() + '}');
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

void Harness::runCommands() {
  std::ios::sync_with_stdio(false);
  // Otherwise each read flushes `std::cout`, without the lock of `writeLine`.
  std::cin.tie(nullptr);
  for (std::string line; std::getline(std::cin, line);) {
    std::istringstream stream(line);
    stream.exceptions(std::ios::failbit);
    Arguments arguments{stream};
    const auto& runCommand = commands.at(arguments.readString());
    try {
      runCommand(arguments);
    } catch (const std::exception& error) {
      emitEvent("rejection", {{"message", error.what()}});
    }
  }
}
