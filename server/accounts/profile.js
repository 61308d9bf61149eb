import { describeOwnership } from '../applications/ownership.js';
import { recordChange } from '../live/changes.js';
import { toPublicUser } from './replies.js';
import { lockUser } from './users.js';

export async function describeAccount(context, user) {
  return { user: toPublicUser(user), ...(await describeOwnership(context, user)) };
}

/** Resolves to the changed user. A field that is left out keeps its value. */
export function changeSettings({ db }, user, { notifyEnabled, pushToken }) {
  return db.write(async (tx) => {
    const stored = await lockUser(tx, user.id);
    const settings = {
      notifyEnabled: Number(notifyEnabled ?? stored.notifyEnabled),
      pushToken: pushToken === undefined ? stored.pushToken : pushToken,
    };
    await tx.updateTable('users').set(settings).where('id', '=', user.id).execute();
    await recordChange(tx, 'user', user.id);
    return { ...user, ...settings };
  });
}
