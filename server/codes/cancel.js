import { Refusal } from '../../rules/refusals/index.js';
import { selectCodes } from './queries.js';
import { releaseCodes } from './release.js';
import { toPublicCode } from './replies.js';

/** Resolves to the code, which is unchanged if it was not open. */
export function cancelCode({ db, clock }, codeId, userId) {
  return db.write(async (tx) => {
    const query = selectCodes(tx).where('codes.id', '=', codeId).where('codes.userId', '=', userId);
    const findCode = () => query.executeTakeFirstOrThrow(() => new Refusal('not_found'));
    await releaseCodes(tx, [await findCode()], 'cancelled');
    return toPublicCode(await findCode(), clock.now());
  });
}
