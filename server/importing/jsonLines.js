import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import split from 'split2';
import { OperatorError } from '../OperatorError.js';
import { explainUnreadable, NOT_UTF8, parseJsonAt, problemAt } from './problems.js';

export const MAX_LINE_LENGTH = 4_000_000;

// A CR that ends a chunk waits for the LF that may begin the next.
const LINE_BREAK = /\r?\n|\r(?!$)/;
const UNDECODABLE = '\uFFFD';

const tooLong = (where) =>
  problemAt(where, [], `a line may have at most ${MAX_LINE_LENGTH.toLocaleString('en')} characters`);

function parseLine(where, text) {
  if (text.length > MAX_LINE_LENGTH) throw tooLong(where);
  if (text.includes(UNDECODABLE)) throw problemAt(where, [], NOT_UTF8);
  return parseJsonAt(where, text, 'Each line must hold one whole café');
}

/** Yields { where, value } for each line that is not blank. */
export async function* readJsonLines(path) {
  let linesSplit = 0;
  // Trimming also drops a byte-order mark.
  const numbered = (text) => ({ where: `line ${(linesSplit += 1)}`, text: text.trim() });
  const splitter = split(LINE_BREAK, numbered, { maxLength: MAX_LINE_LENGTH });
  try {
    for await (const { where, text } of pipeline(createReadStream(path), splitter, () => {})) {
      if (text) yield { where, value: parseLine(where, text) };
    }
  } catch (error) {
    if (error instanceof OperatorError || error.syscall) throw explainUnreadable(path, error);
    // The splitter's only complaint is that the line which it has begun is too long.
    throw tooLong(`line ${linesSplit + 1}`);
  }
}
