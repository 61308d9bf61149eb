import { copyBytes } from './tree/ListItem.js';

/** The inside of a JSON array, as runs of bytes that lie elsewhere. Each item begins with a comma. */
export class JsonList {
  count = 0;
  byteLength = 0;
  #runs = [];
  #last = null;

  add(memory, from, to) {
    const start = this.count === 0 ? from + 1 : from;
    const last = this.#last;
    if (last !== null && last.memory === memory && last.to === start) last.to = to;
    else this.#runs.push((this.#last = { memory, from: start, to }));
    this.count += 1;
    this.byteLength += to - start;
  }

  /** Returns where it ends. */
  copyTo(target, start) {
    let end = start;
    for (const run of this.#runs) end = copyBytes(run, target, end);
    return end;
  }
}
