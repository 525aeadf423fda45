#include "DspInstance.h"

#include <setjmp.h>

#include <cstdlib>
#include <cstring>
#include <stdexcept>

#include "DspModule.h"

namespace belter {

struct DspInstance::State {
  /** Contains the module's memory. `calloc` leaves its unused pages uncommitted. */
  w2c_dsp* const module = static_cast<w2c_dsp*>(std::calloc(1, sizeof(w2c_dsp)));
  jmp_buf trapTarget;
  wasm_rt_trap_t trap = module ? WASM_RT_TRAP_NONE : WASM_RT_TRAP_EXHAUSTION;
  /** Arguments of AssemblyScript's `abort`; `abortLine` is 0 for other traps. */
  u32 abortMessagePointer = 0;
  u32 abortPathPointer = 0;
  u32 abortLine = 0;

  ~State() {
    if (module) wasm2c_dsp_free(module);
    std::free(module);
  }
};

namespace {

/** Indexed by `wasm_rt_trap_t`. */
constexpr const char* TRAP_NAMES[] = {
    "no trap",
    "out-of-bounds memory access",
    "integer overflow",
    "integer division by zero",
    "invalid conversion to integer",
    "unreachable instruction",
    "invalid indirect call",
    "out of memory",
};

thread_local DspInstance::State* runningState = nullptr;

/** A trap jumps over `call`, which therefore must own nothing that has a destructor. */
template <typename Call>
void callModule(DspInstance::State& state, const Call& call) {
  if (state.trap != WASM_RT_TRAP_NONE) return;
  runningState = &state;
  // On iOS and Android, `setjmp` makes a system call to save the signal mask; `_setjmp` does not.
  if (_setjmp(state.trapTarget) == 0) call(state.module);
}

/** An AssemblyScript string is UTF-16, preceded by its byte length. Assertions use only ASCII. */
std::string readString(const wasm_rt_memory_t& memory, uint64_t pointer) {
  uint32_t byteLength = 0;
  if (pointer < sizeof byteLength || pointer > memory.size) return {};
  std::memcpy(&byteLength, memory.data + pointer - sizeof byteLength, sizeof byteLength);
  std::string text;
  for (uint64_t offset = 0; offset < byteLength && pointer + offset < memory.size; offset += 2) {
    text += static_cast<char>(memory.data[pointer + offset] & 0x7f);
  }
  return text;
}

}  // namespace

DspInstance::DspInstance(int sampleRate) : state_(std::make_unique<State>()) {
  callModule(*state_, [&](w2c_dsp* module) {
    wasm2c_dsp_instantiate(module, nullptr);
    w2c_dsp_initialize(module, static_cast<float>(sampleRate));
    const auto resolvePointer = [module](u32 pointer) {
      return reinterpret_cast<float*>(w2c_dsp_memory(module)->data + pointer);
    };
    buffers_.mic = resolvePointer(w2c_dsp_getMicPointer(module));
    for (u32 channel = 0; channel < 2; channel++) {
      buffers_.music[channel] = resolvePointer(w2c_dsp_getMusicPointer(module, channel));
      buffers_.output[channel] = resolvePointer(w2c_dsp_getOutputPointer(module, channel));
      buffers_.recording[channel] = resolvePointer(w2c_dsp_getRecordingPointer(module, channel));
    }
  });
  if (hasTrapped()) throw std::runtime_error(describeTrap());
}

DspInstance::~DspInstance() = default;

void DspInstance::setParameter(int id, float value) {
  callModule(*state_, [&](w2c_dsp* module) { w2c_dsp_setParameter(module, id, value); });
}

float DspInstance::getMeasurement(int id) {
  float value = 0;
  callModule(*state_, [&](w2c_dsp* module) { value = w2c_dsp_getMeasurement(module, id); });
  return value;
}

void DspInstance::reportMicDiscontinuity(int frameCount) {
  callModule(*state_, [&](w2c_dsp* module) { w2c_dsp_reportMicDiscontinuity(module, frameCount); });
}

void DspInstance::processBlock(int frameCount) {
  callModule(*state_, [&](w2c_dsp* module) { w2c_dsp_processBlock(module, frameCount); });
}

bool DspInstance::hasTrapped() const {
  return state_->trap != WASM_RT_TRAP_NONE;
}

std::string DspInstance::describeTrap() const {
  if (state_->abortLine == 0) return std::string("DSP module trapped: ") + TRAP_NAMES[state_->trap];
  const wasm_rt_memory_t& memory = *w2c_dsp_memory(state_->module);
  return "DSP module aborted at " + readString(memory, state_->abortPathPointer) + ":" +
         std::to_string(state_->abortLine) + ": " + readString(memory, state_->abortMessagePointer);
}

}  // namespace belter

void wasm_rt_trap(wasm_rt_trap_t trap) {
  belter::runningState->trap = trap;
  _longjmp(belter::runningState->trapTarget, 1);
}

void w2c_env_abort(w2c_env*, u32 messagePointer, u32 pathPointer, u32 line, u32 /*column*/) {
  belter::runningState->abortMessagePointer = messagePointer;
  belter::runningState->abortPathPointer = pathPointer;
  belter::runningState->abortLine = line;
  wasm_rt_trap(WASM_RT_TRAP_UNREACHABLE);
}
