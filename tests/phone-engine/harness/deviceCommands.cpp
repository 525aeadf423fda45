// Commands that configure and inspect the simulated device and the process.
#include <sys/resource.h>

#include <csignal>
#include <filesystem>

#include "Harness.h"

namespace {

int64_t getPeakMemoryKib() {
  // Unlike `ru_maxrss`, this does not include the parent process's memory from before `exec`.
  std::ifstream status("/proc/self/status");
  std::string word;
  while (status >> word && word != "VmHWM:") continue;
  int64_t sizeKib = 0;
  status >> sizeKib;
  return sizeKib;
}

}  // namespace

void addDeviceCommands() {
  auto& commands = harness.commands;

  commands["set-mic-file"] = [](Arguments& arguments) {
    const std::string path = arguments.readString();
    device.micSamples.resize(std::filesystem::file_size(path) / sizeof(float));
    std::ifstream(path, std::ios::binary)
        .read(
            reinterpret_cast<char*>(device.micSamples.data()),
            device.micSamples.size() * sizeof(float));
  };
  commands["set-output-file"] = [](Arguments& arguments) {
    harness.outputFile = std::ofstream(arguments.readString(), std::ios::binary);
    // A real-time host has already rendered some frames, and readers address the file by frame.
    harness.outputFile.seekp(2 * sizeof(float) * harness.outputFrameCount);
  };
  commands["set-burst-range"] = [](Arguments& arguments) {
    device.minBurstFrames = arguments.readInteger();
    device.maxBurstFrames = arguments.readInteger();
  };
  commands["set-drift"] = [](Arguments& arguments) {
    device.inputDriftPpm = arguments.readNumber();
  };
  commands["set-fault"] = [](Arguments& arguments) { device.fault = arguments.readString(); };
  commands["interrupt-output"] = [](Arguments&) { device.stopOutput(); };
  commands["notify-stream-restart"] = [](Arguments&) { audioapi::notifyStreamRestart(); };
  commands["read-device"] = [](Arguments&) {
    harness.outputFile.flush();
    harness.emitEvent(
        "device", {
                      {"isInputOpen", device.isInputOpen()},
                      {"isInputShared", device.inputOptions.isShared},
                      {"inputDeviceId", int64_t{device.inputOptions.deviceId}},
                      {"isOutputOpen", device.isOutputOpen()},
                      {"sampleRate", int64_t{device.getSampleRate()}},
                      {"callbackAllocationCount", device.getCallbackAllocationCount()},
                      {"peakMemoryKib", getPeakMemoryKib()},
                  });
  };

  commands["limit-file-size"] = [](Arguments& arguments) {
    std::signal(SIGXFSZ, SIG_IGN);
    const rlimit limit{static_cast<rlim_t>(arguments.readNumber()), RLIM_INFINITY};
    if (setrlimit(RLIMIT_FSIZE, &limit) < 0) throw std::runtime_error("setrlimit failed");
  };
  commands["kill-process"] = [](Arguments&) { std::raise(SIGKILL); };
}
