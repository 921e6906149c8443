const SLICE_BYTES = 64 * 1024

/** Views of a large buffer in order, so that work on it needs no second copy. */
export const slicesOf = (bytes: Buffer) =>
  Array.from({ length: Math.ceil(bytes.length / SLICE_BYTES) }, (_, index) =>
    bytes.subarray(index * SLICE_BYTES, (index + 1) * SLICE_BYTES))
