// Runs the engine without JavaScript, on one thread and in simulated time.
#include <cstdlib>

#include "Harness.h"

// The default `operator delete` calls `free`.
__attribute__((noinline)) void* operator new(size_t size) {
  allocationCount++;
  if (void* memory = std::malloc(size)) return memory;
  throw std::bad_alloc();
}

int main() {
  addDeviceCommands();
  addLoopbackCommands();
  addEngineCommands();
  addCodecCommands();
  addQueueCommands();
  harness.runCommands();
}
