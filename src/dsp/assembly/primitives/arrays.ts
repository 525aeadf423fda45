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
