// The runtime that the output of wasm2c 1.0.39 includes. The npm package of wabt has none, and the
// upstream one installs signal handlers, which conflict with crash reporting. Without guard pages,
// the generated code checks the bounds of every memory access.
#pragma once

#include <stdbool.h>
#include <stdint.h>
#include <stdlib.h>

#ifdef __cplusplus
extern "C" {
#else
#define LIKELY(condition) __builtin_expect(!!(condition), 1)
#define UNLIKELY(condition) __builtin_expect(!!(condition), 0)
#define wasm_rt_memcpy __builtin_memcpy
#define wasm_rt_funcref_null_value ((wasm_rt_funcref_t){0})
#define wasm_rt_externref_null_value NULL
#endif

typedef enum {
  WASM_RT_TRAP_NONE,
  WASM_RT_TRAP_OOB,
  WASM_RT_TRAP_INT_OVERFLOW,
  WASM_RT_TRAP_DIV_BY_ZERO,
  WASM_RT_TRAP_INVALID_CONVERSION,
  WASM_RT_TRAP_UNREACHABLE,
  WASM_RT_TRAP_CALL_INDIRECT,
  WASM_RT_TRAP_EXHAUSTION,
} wasm_rt_trap_t;

typedef enum { WASM_RT_I32, WASM_RT_I64, WASM_RT_F32, WASM_RT_F64 } wasm_rt_type_t;

/** `maximumMemory` of src/dsp/asconfig.json. Inside the instance, the memory needs no pointer load. */
#define WASM_RT_MAX_MEMORY_BYTES (512 * 65536)

typedef const char* wasm_rt_func_type_t;
typedef void (*wasm_rt_function_ptr_t)(void);

// clang-format off
typedef struct { wasm_rt_function_ptr_t fn; } wasm_rt_tailcallee_t;
typedef struct {
  wasm_rt_func_type_t func_type;
  wasm_rt_function_ptr_t func;
  wasm_rt_tailcallee_t func_tailcallee;
  void* module_instance;
} wasm_rt_funcref_t;
typedef struct { wasm_rt_funcref_t* data; uint32_t size; } wasm_rt_funcref_table_t;
typedef void* wasm_rt_externref_t;
typedef struct { wasm_rt_externref_t* data; uint32_t size; } wasm_rt_externref_table_t;
typedef struct {
  uint64_t pages;
  uint64_t size;
  uint8_t data[WASM_RT_MAX_MEMORY_BYTES] __attribute__((aligned));
} wasm_rt_memory_t;
// clang-format on

/** Defined in DspInstance.cpp. */
__attribute__((noreturn)) void wasm_rt_trap(wasm_rt_trap_t trap);

static inline bool wasm_rt_is_initialized(void) {
  return true;
}

/** The host has zeroed the instance. */
static inline void wasm_rt_allocate_memory(
    wasm_rt_memory_t* memory,
    uint64_t pageCount,
    uint64_t maxPageCount,
    bool is64,
    uint32_t pageSize) {
  memory->pages = pageCount;
  memory->size = pageCount * pageSize;
  if (memory->size > sizeof memory->data) wasm_rt_trap(WASM_RT_TRAP_EXHAUSTION);
}

/** Always fails: growing would allocate on the audio thread and move the host's buffers. */
static inline uint64_t wasm_rt_grow_memory(wasm_rt_memory_t* memory, uint64_t pageCount) {
  return UINT64_MAX;
}

static inline void wasm_rt_free_memory(wasm_rt_memory_t* memory) {}

static inline void wasm_rt_allocate_funcref_table(
    wasm_rt_funcref_table_t* table, uint32_t size, uint32_t maxSize) {
  table->size = size;
  table->data = (wasm_rt_funcref_t*)calloc(size, sizeof(wasm_rt_funcref_t));
  if (!table->data) wasm_rt_trap(WASM_RT_TRAP_EXHAUSTION);
}

static inline void wasm_rt_free_funcref_table(wasm_rt_funcref_table_t* table) {
  free(table->data);
}

#ifdef __cplusplus
}
#endif
