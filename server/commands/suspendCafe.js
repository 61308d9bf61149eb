import { idField } from '../../rules/schemas/fields.js';
import { lockCafe } from '../cafes/queries.js';
import { reinstateCafe, suspendCafe } from '../cafes/suspension.js';
import { recordChange } from '../live/changes.js';
import { OperatorError } from '../OperatorError.js';
import { parsedBy } from './support/arguments.js';
import { withDatabase } from './support/withDatabase.js';

async function changeSuspension(db, id, undo) {
  const { name } = await db.write(async (tx) => {
    const cafe = await lockCafe(tx, id);
    if (!cafe) throw new OperatorError(`No café has the id ${id}.`);
    if (undo && cafe.ownerId == null) {
      throw new OperatorError(
        `The owner of ${cafe.name} deleted their account, so nobody could redeem its codes.`,
      );
    }
    await (undo ? reinstateCafe : suspendCafe)(tx, id);
    if (cafe.ownerId != null) await recordChange(tx, 'user', cafe.ownerId);
    return cafe;
  });
  console.log(
    undo ? `${name} is back on the map.` : `${name} is off the map, and its open codes are cancelled.`,
  );
}

export default (program) =>
  program
    .command('suspend-cafe')
    .description('Take a café off the map, or put it back')
    .argument('<id>', "the café's id, which ends its page's address", parsedBy(idField))
    .option('--undo', 'put it back')
    .action((id, { undo }) => withDatabase({ mustExist: true }, (db) => changeSuspension(db, id, undo)));
