import { emailField } from '../../rules/schemas/fields.js';
import { findOrCreateUser } from '../accounts/users.js';
import { recordChange } from '../live/changes.js';
import { parsedBy } from './support/arguments.js';
import { withDatabase } from './support/withDatabase.js';

async function grantAdmin(db, email) {
  await db.write(async (tx) => {
    const user = await findOrCreateUser(tx, email, Date.now());
    await tx.updateTable('users').set({ role: 'admin' }).where('id', '=', user.id).execute();
    await recordChange(tx, 'user', user.id);
  });
  console.log(`${email} is an admin, and can review applications from Profile.`);
}

export default (program) =>
  program
    .command('grant-admin')
    .description('Give an account the admin role, creating it if need be')
    .argument('<email>', "the account's address", parsedBy(emailField))
    .action((email) => withDatabase({}, (db) => grantAdmin(db, email)));
