/** Room for all but the longest lists. */
const BUFFER_BYTES = 128 * 1024;
const MAX_SPARE = 32;

/** Lends the memory for replies. Fresh memory is in no cache of the processor's, and piles up until V8 collects. */
export class BufferPool {
  #spare = [];

  /** `length` bytes with anything in them, which are the caller's until `response` has been sent. */
  lend(length, response) {
    if (length > BUFFER_BYTES) return Buffer.allocUnsafe(length);
    const buffer = this.#spare.pop() ?? Buffer.allocUnsafeSlow(BUFFER_BYTES);
    response.once('finish', () => {
      if (this.#spare.length < MAX_SPARE) this.#spare.push(buffer);
    });
    return buffer.subarray(0, length);
  }
}
