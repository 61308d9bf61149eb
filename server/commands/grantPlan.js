import { z } from 'zod';
import { emailField } from '../../rules/schemas/fields.js';
import { toIso } from '../../rules/time.js';
import { findCafeOwnedBy } from '../cafes/queries.js';
import { OperatorError } from '../OperatorError.js';
import { addPlanDays } from '../subscriptions/plans.js';
import { parsedBy } from './support/arguments.js';
import { withDatabase } from './support/withDatabase.js';

const MAX_DAYS = 3660;

const daysField = z.coerce.number(`Enter a whole number from 1 to ${MAX_DAYS}`).int().min(1).max(MAX_DAYS);

async function grantPlan(db, email, days) {
  const user = await db.read.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  if (!user) throw new OperatorError(`No account has the address ${email}.`);
  const plan = await addPlanDays(db, user.id, days, Date.now());
  const cafe = await findCafeOwnedBy(db.read, user.id);
  console.log(`${email} (${cafe?.name ?? 'no café yet'}) has a plan until ${toIso(plan.expiresAt)}.`);
}

export default (program) =>
  program
    .command('grant-plan')
    .description('Record a subscription that was paid for outside the app')
    .argument('<email>', "the owner's address", parsedBy(emailField))
    .requiredOption('--days <n>', 'days to add to those that are left', parsedBy(daysField))
    .action((email, { days }) => withDatabase({ mustExist: true }, (db) => grantPlan(db, email, days)));
