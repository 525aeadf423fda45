const UNLIMITED = -1n

/** The `name` of the error that a write throws on a full disk, real or simulated. */
export const DISK_FULL_ERROR_NAME = 'QuotaExceededError'

function createUnlimitedState() {
  const buffer = new SharedArrayBuffer(BigInt64Array.BYTES_PER_ELEMENT)
  return new BigInt64Array(buffer).fill(UNLIMITED)
}

/** Simulated free space. Instances on different threads that share `state` share one budget. */
export class DiskQuota {
  constructor(readonly state = createUnlimitedState()) {}

  /** Null while free space is not simulated. */
  getFreeBytes(): number | null {
    const freeBytes = Atomics.load(this.state, 0)
    return freeBytes === UNLIMITED ? null : Number(freeBytes)
  }

  setFreeBytes(bytes: number | null): void {
    if (bytes !== null && !(Number.isSafeInteger(bytes) && bytes >= 0)) {
      throw new RangeError(
        `bytes must be null or a non-negative integer, got ${bytes}`
      )
    }
    Atomics.store(this.state, 0, bytes === null ? UNLIMITED : BigInt(bytes))
  }

  reserveBytes(byteCount: number): void {
    for (;;) {
      const freeBytes = Atomics.load(this.state, 0)
      if (freeBytes === UNLIMITED) return
      const remainingBytes = freeBytes - BigInt(byteCount)
      if (remainingBytes < 0n) {
        throw new DOMException(
          `No space left on device: byteCount is ${byteCount}, freeBytes is ${freeBytes}`,
          DISK_FULL_ERROR_NAME
        )
      }
      if (
        Atomics.compareExchange(this.state, 0, freeBytes, remainingBytes) ===
        freeBytes
      ) {
        return
      }
    }
  }

  releaseBytes(byteCount: number): void {
    this.reserveBytes(-byteCount)
  }
}
