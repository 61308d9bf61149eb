const bytesOf = ({ memory, from, to }) => new Uint8Array(memory, from, to - from);

/** Returns where the copy ends. `Buffer.copy` does the same, but first asks V8 for the memory, which is slow. */
export function copyBytes(run, target, start) {
  target.set(bytesOf(run), start);
  return start + run.to - run.from;
}

/** A comma and a value's JSON, as bytes of an ArrayBuffer that become part of a reply by copying alone. */
export class ListItem {
  constructor(value) {
    const bytes = Buffer.from(`,${JSON.stringify(value)}`);
    this.memory = bytes.buffer;
    this.from = bytes.byteOffset;
    this.to = this.from + bytes.length;
  }

  hasSameBytesAs(other) {
    return Buffer.compare(bytesOf(this), bytesOf(other)) === 0;
  }

  /** Takes the other's bytes in place of its own, if they are as many. Returns whether it did. */
  overwriteWith(other) {
    const fits = other.to - other.from === this.to - this.from;
    if (fits) bytesOf(this).set(bytesOf(other));
    return fits;
  }

  /** Moves the items' bytes side by side into new memory, and returns that. */
  static pack(items) {
    const target = Buffer.allocUnsafeSlow(items.reduce((total, { from, to }) => total + to - from, 0));
    const memory = target.buffer;
    let start = 0;
    for (const item of items) {
      item.to = copyBytes(item, target, start);
      item.from = start;
      item.memory = memory;
      start = item.to;
    }
    return memory;
  }
}
