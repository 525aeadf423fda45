// Helpers for f32x4. Phones run each SIMD instruction through src/mobile/cpp/dsp/simde/wasm/simd128.h,
// so an instruction that this module has not used before needs a definition there.

export const LANE_COUNT: i32 = 4

export function roundUpToLanes(count: i32): i32 {
  return (count + LANE_COUNT - 1) & -LANE_COUNT
}

function getAddress(values: StaticArray<f32>, index: i32): usize {
  if (ASC_OPTIMIZE_LEVEL == 0)
    assert(
      index >= 0 && index + LANE_COUNT <= values.length,
      'vector index is out of range'
    )
  return changetype<usize>(values) + (usize(index) << 2)
}

export function loadVector(values: StaticArray<f32>, index: i32): v128 {
  return v128.load(getAddress(values, index))
}

export function storeVector(
  values: StaticArray<f32>,
  index: i32,
  vector: v128
): void {
  v128.store(getAddress(values, index), vector)
}

export function sumLanes(vector: v128): f32 {
  return (
    f32x4.extract_lane(vector, 0) +
    f32x4.extract_lane(vector, 1) +
    f32x4.extract_lane(vector, 2) +
    f32x4.extract_lane(vector, 3)
  )
}

export function reverseLanes(vector: v128): v128 {
  return v128.shuffle<f32>(vector, vector, 3, 2, 1, 0)
}

/** sum + a·b */
export function addProduct(sum: v128, a: v128, b: v128): v128 {
  return f32x4.add(sum, f32x4.mul(a, b))
}

/** a·b + c·d */
export function addProducts(a: v128, b: v128, c: v128, d: v128): v128 {
  return f32x4.add(f32x4.mul(a, b), f32x4.mul(c, d))
}

/** a·b − c·d */
export function subtractProducts(a: v128, b: v128, c: v128, d: v128): v128 {
  return f32x4.sub(f32x4.mul(a, b), f32x4.mul(c, d))
}

/** @param count A multiple of `LANE_COUNT`. */
export function computeDotProduct(
  first: StaticArray<f32>,
  firstIndex: i32,
  second: StaticArray<f32>,
  secondIndex: i32,
  count: i32
): f32 {
  let sum = f32x4.splat(0)
  for (let offset = 0; offset < count; offset += LANE_COUNT)
    sum = addProduct(
      sum,
      loadVector(first, firstIndex + offset),
      loadVector(second, secondIndex + offset)
    )
  return sumLanes(sum)
}
