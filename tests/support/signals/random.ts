/** Returns a seeded generator of uniform values in [0, 1): a hashed 32-bit counter (SplitMix32). */
export function createRandom(seed: number): () => number {
  let counter = seed
  return () => {
    counter = (counter + 0x9e3779b9) | 0
    let hash = Math.imul(counter ^ (counter >>> 16), 0x21f0aaad)
    hash = Math.imul(hash ^ (hash >>> 15), 0x735a2d97)
    return ((hash ^ (hash >>> 15)) >>> 0) / 2 ** 32
  }
}
