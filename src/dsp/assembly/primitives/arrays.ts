import {
  addProduct,
  LANE_COUNT,
  loadVector,
  storeVector,
  sumLanes,
} from './vector'

/** Copies `count` values; the ranges may overlap. */
export function copyValues(
  source: StaticArray<f32>,
  sourceIndex: i32,
  target: StaticArray<f32>,
  targetIndex: i32,
  count: i32
): void {
  assert(
    min(count, min(sourceIndex, targetIndex)) >= 0 &&
      sourceIndex + count <= source.length &&
      targetIndex + count <= target.length,
    'count values must fit at sourceIndex and at targetIndex'
  )
  memory.copy(
    changetype<usize>(target) + (usize(targetIndex) << 2),
    changetype<usize>(source) + (usize(sourceIndex) << 2),
    usize(count) << 2
  )
}

/** Moves `values` toward the start by `count`, or toward the end if it is negative, and fills with zeros. */
export function shiftValues(values: StaticArray<f32>, count: i32): void {
  const keptCount = values.length - abs(count)
  copyValues(values, max(count, 0), values, max(-count, 0), keptCount)
  if (count > 0) values.fill(0, keptCount)
  else values.fill(0, 0, -count)
}

export function createArrays(
  arrayCount: i32,
  length: i32
): StaticArray<StaticArray<f32>> {
  const arrays = new StaticArray<StaticArray<f32>>(arrayCount)
  for (let index = 0; index < arrayCount; index++)
    arrays[index] = new StaticArray<f32>(length)
  return arrays
}

// The arrays below have lengths that are multiples of `LANE_COUNT`.

export function scaleValues(values: StaticArray<f32>, factor: f32): void {
  const factors = f32x4.splat(factor)
  for (let index = 0, count = values.length; index < count; index += LANE_COUNT)
    storeVector(values, index, f32x4.mul(factors, loadVector(values, index)))
}

/** sums += factor · values, over the length of the shorter array. */
export function addScaledValues(
  sums: StaticArray<f32>,
  values: StaticArray<f32>,
  factor: f32
): void {
  const factors = f32x4.splat(factor)
  for (
    let index = 0, count = min(sums.length, values.length);
    index < count;
    index += LANE_COUNT
  )
    storeVector(
      sums,
      index,
      addProduct(loadVector(sums, index), factors, loadVector(values, index))
    )
}

/** sums += first · second, element by element. */
export function addValueProducts(
  sums: StaticArray<f32>,
  first: StaticArray<f32>,
  second: StaticArray<f32>
): void {
  for (let index = 0, count = sums.length; index < count; index += LANE_COUNT)
    storeVector(
      sums,
      index,
      addProduct(
        loadVector(sums, index),
        loadVector(first, index),
        loadVector(second, index)
      )
    )
}

/** Mean of [`startIndex`, `endIndex`), a multiple of `LANE_COUNT` long. */
export function computeMean(
  values: StaticArray<f32>,
  startIndex: i32,
  endIndex: i32
): f32 {
  let sum = f32x4.splat(0)
  for (let index = startIndex; index < endIndex; index += LANE_COUNT)
    sum = f32x4.add(sum, loadVector(values, index))
  return sumLanes(sum) / f32(endIndex - startIndex)
}

/** One step of a one-pole average of each value. */
export function smoothValues(
  means: StaticArray<f32>,
  values: StaticArray<f32>,
  coefficient: f32
): void {
  scaleValues(means, 1 - coefficient)
  addScaledValues(means, values, coefficient)
}
