// The part of SIMDe's interface that the output of wasm2c needs for the DSP module, on the vector
// extensions of Clang and GCC 12. SIMDe is not on npm. Any other instruction fails the build.
#pragma once

#include <stdint.h>

typedef float simde_v128_t __attribute__((vector_size(16)));
typedef int32_t simde_i32x4_t __attribute__((vector_size(16)));
typedef int64_t simde_i64x2_t __attribute__((vector_size(16)));
typedef uint8_t simde_u8x16_t __attribute__((vector_size(16)));
typedef float simde_unaligned_t __attribute__((vector_size(16), aligned(1), may_alias));

// wasm2c passes only variables and literals, so these macros may repeat an argument.
#define simde_wasm_v128_load(address) (*(const simde_unaligned_t*)(address))
#define simde_wasm_v128_store(address, a) (*(simde_unaligned_t*)(address) = (a))
#define simde_wasm_i8x16_const(...) ((simde_v128_t)(simde_u8x16_t){__VA_ARGS__})
#define simde_wasm_i64x2_make(...) ((simde_v128_t)(simde_i64x2_t){__VA_ARGS__})
#define simde_wasm_f32x4_splat(value) ((simde_v128_t){value, value, value, value})
#define simde_wasm_f32x4_extract_lane(a, lane) ((a)[lane])
#define simde_wasm_f32x4_neg(a) (-(a))
#define simde_wasm_f32x4_abs(a) ((simde_v128_t)((simde_i32x4_t)(a) & INT32_MAX))
#define simde_wasm_f32x4_add(a, b) ((a) + (b))
#define simde_wasm_f32x4_sub(a, b) ((a) - (b))
#define simde_wasm_f32x4_mul(a, b) ((a) * (b))
#define simde_wasm_f32x4_div(a, b) ((a) / (b))
#define simde_wasm_f32x4_lt(a, b) ((simde_v128_t)((a) < (b)))
#define simde_wasm_f32x4_gt(a, b) ((simde_v128_t)((a) > (b)))
#define simde_wasm_f32x4_pmin(a, b) simde_wasm_v128_bitselect(b, a, (b) < (a))
#define simde_wasm_f32x4_pmax(a, b) simde_wasm_v128_bitselect(b, a, (a) < (b))
#define simde_wasm_v128_bitselect(a, b, mask)                      \
  ((simde_v128_t)(((simde_i32x4_t)(a) & (simde_i32x4_t)(mask)) | \
                  ((simde_i32x4_t)(b) & ~(simde_i32x4_t)(mask))))

#define SIMDE_IS_LANE(i, j, k, l) (i % 4 == 0 && j == i + 1 && k == i + 2 && l == i + 3)
#define simde_wasm_i8x16_shuffle(a, b, c, d, e, f, g, h, i, j, k, l, m, n, o, p, q, r)        \
  ({                                                                                          \
    _Static_assert(                                                                           \
        SIMDE_IS_LANE(c, d, e, f) && SIMDE_IS_LANE(g, h, i, j) && SIMDE_IS_LANE(k, l, m, n) && \
            SIMDE_IS_LANE(o, p, q, r),                                                        \
        "a shuffle must move whole 32-bit lanes");                                            \
    __builtin_shufflevector(a, b, c / 4, g / 4, k / 4, o / 4);                                \
  })

#if defined(__SSE__)
#include <xmmintrin.h>
#define simde_wasm_f32x4_sqrt _mm_sqrt_ps
#elif defined(__aarch64__)
#include <arm_neon.h>
#define simde_wasm_f32x4_sqrt(a) ((simde_v128_t)vsqrtq_f32((float32x4_t)(a)))
#else
#include <math.h>
#define simde_wasm_f32x4_sqrt(a) \
  ((simde_v128_t){sqrtf((a)[0]), sqrtf((a)[1]), sqrtf((a)[2]), sqrtf((a)[3])})
#endif

static inline simde_v128_t simde_wasm_v128_load32_splat(const void* address) {
  float value;
  __builtin_memcpy(&value, address, sizeof value);
  return simde_wasm_f32x4_splat(value);
}

// wasm2c wraps each of these in an inline function that the module never calls.
typedef simde_v128_t simde_load_t(const void* address);
typedef simde_v128_t simde_load_lane_t(const void* address, simde_v128_t vector, int lane);
typedef void simde_store_lane_t(void* address, simde_v128_t vector, int lane);
simde_load_t simde_wasm_v128_load8_splat, simde_wasm_v128_load16_splat,
    simde_wasm_v128_load64_splat, simde_wasm_v128_load32_zero, simde_wasm_v128_load64_zero,
    simde_wasm_i16x8_load8x8, simde_wasm_u16x8_load8x8, simde_wasm_i32x4_load16x4,
    simde_wasm_u32x4_load16x4, simde_wasm_i64x2_load32x2, simde_wasm_u64x2_load32x2;
simde_load_lane_t simde_wasm_v128_load8_lane, simde_wasm_v128_load16_lane,
    simde_wasm_v128_load32_lane, simde_wasm_v128_load64_lane;
simde_store_lane_t simde_wasm_v128_store8_lane, simde_wasm_v128_store16_lane,
    simde_wasm_v128_store32_lane, simde_wasm_v128_store64_lane;
