// Rows of any table here stay far below both engines' limits on a statement's parameters.
const ROWS_A_STATEMENT = 500;

/** Splits rows into lists that one statement can take. */
export function* statementBatches(rows) {
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
    yield rows.slice(start, start + ROWS_A_STATEMENT);
  }
}
