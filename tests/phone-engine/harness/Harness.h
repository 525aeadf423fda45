// The harness reads one command per line from standard input and writes one JSON event per line.
#pragma once

#include <fstream>
#include <iomanip>
#include <iostream>
#include <map>
#include <variant>

#include "SimulatedDevice.h"

/** The rest of a command's line. */
struct Arguments {
  double readNumber() {
    double value = 0;
    stream >> value;
    return value;
  }

  int readInteger() { return static_cast<int>(readNumber()); }

  std::string readString() {
    std::string value;
    stream >> std::quoted(value);
    return value;
  }

  std::istream& stream;
};

struct Harness {
  using Fields = std::map<std::string, std::variant<double, int64_t, bool, std::string>>;

  /** Returns at the end of standard input. */
  void runCommands();
  void emitEvent(const std::string& type, Fields fields = {}) const;
  /** Runs the device for at least `durationMs`, and calls `handleTick` every 100 ms if given. */
  void advanceTime(double durationMs, const std::function<void()>& handleTick = nullptr);
  const audioapi::DSPAudioBuffer& advanceQuantum();

  std::map<std::string, std::function<void(Arguments&)>> commands;
  /** Receives the output as interleaved float32 samples. */
  std::ofstream outputFile;
  int64_t outputFrameCount = 0;
  double timeMs = 0;
  double lastTickTimeMs = 0;
};

extern Harness harness;

/** Writes to standard output from any thread. */
void writeLine(const std::string& line);

void addDeviceCommands();
void addLoopbackCommands();
void addEngineCommands();
void addCodecCommands();
void addQueueCommands();
