import { Refusal } from '../../rules/refusals/index.js';
import { recordChange } from '../live/changes.js';
import { attachPhoto } from '../photos/store.js';
import { lockCafe } from './queries.js';
import { newCafeRow, toOwnCafe } from './rows.js';

export async function editCafe({ db }, owner, cafeId, changes) {
  if (cafeId !== owner.cafeId) throw new Refusal('forbidden');
  return db.write(async (tx) => {
    const before = await lockCafe(tx, cafeId);
    const after = newCafeRow({ ...toOwnCafe(before), ...changes }, before.ownerId, before.createdAt);
    const { phone, paymentOptions, hours, photoUrl } = after;
    if (photoUrl !== before.photoUrl) await attachPhoto(tx, owner.id, photoUrl, 'photoUrl');
    await tx
      .updateTable('cafes')
      .set({ phone, paymentOptions, hours, photoUrl })
      .where('id', '=', cafeId)
      .execute();
    await recordChange(tx, 'cafe', cafeId);
    return toOwnCafe(after);
  });
}
