/** A history of preallocated buffers, in which the oldest becomes the newest. */
export class Ring<T> {
  private newestIndex: i32 = 0

  constructor(private readonly items: StaticArray<T>) {}

  /** @param age 0 is the newest. */
  getItem(age: i32): T {
    return this.items[(this.newestIndex + age) % this.items.length]
  }

  /** Ages every item by one, and returns the new item for the caller to fill. */
  recycleOldest(): T {
    this.newestIndex =
      (this.newestIndex > 0 ? this.newestIndex : this.items.length) - 1
    return this.items[this.newestIndex]
  }
}
