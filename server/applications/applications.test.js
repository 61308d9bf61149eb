import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PROBLEMS } from '../../rules/schemas/problems.js';
import { applicationBody, plainImage, uploadPhoto } from '../testing/owners.js';
import { serverFor } from '../testing/testServer.js';
import { tallyAtOnce } from '../testing/twinServers.js';

async function deskFor(t) {
  const server = await serverFor(t);
  const { call, addUser } = server;
  const admin = await addUser({ role: 'admin' });
  return {
    ...server,
    admin,
    apply: (as, fields) => call('POST', '/applications', { as, body: applicationBody(fields) }),
    review: ({ id }, verdict, body) =>
      call('POST', `/admin/applications/${id}/${verdict}`, { as: admin, body }),
    queue: async () => (await call('GET', '/admin/applications', { as: admin })).body.applications,
    me: async (as) => (await call('GET', '/me', { as })).body,
  };
}

test('an approved applicant becomes the owner of the café that they described', async (t) => {
  const desk = await deskFor(t);
  const user = await desk.addUser({ email: 'koz@example.com' });
  const { photoUrl } = (await uploadPhoto(desk, user, await plainImage().jpeg().toBuffer())).body;
  const hours = { fri: [['18:00', '02:00']] };
  const submitted = await desk.apply(user, { photoUrl, hours });
  assert.deepEqual([submitted.status, submitted.body.application.status], [201, 'pending']);

  const [pending] = await desk.queue();
  assert.deepEqual([pending.email, pending.cafeDraft.photoUrl], ['koz@example.com', photoUrl]);
  assert.equal((await desk.review(pending, 'approve')).body.application.status, 'approved');

  const { user: account, cafe, subscription } = await desk.me(user);
  assert.deepEqual([account.role, subscription], ['owner', null]);
  assert.deepEqual(cafe, {
    ...pending.cafeDraft,
    id: cafe.id,
    status: 'active',
    phone: '+902163450000',
    hours,
  });
  assert.deepEqual(await desk.queue(), []);
  assert.equal((await desk.apply(user)).body.error, 'already_owner');
});

test('a bad application names its fields and is not kept', async (t) => {
  const { apply, addUser, queue } = await deskFor(t);
  const user = await addUser();
  assert.deepEqual((await apply(user, { taxNumber: '4540536921', phone: '12' })).body.fields, {
    taxNumber: PROBLEMS.taxNumber,
    'cafeDraft.phone': PROBLEMS.phone,
  });
  assert.deepEqual((await apply(user, { photoUrl: '/photos/none' })).body.fields, {
    'cafeDraft.photoUrl': PROBLEMS.unknownPhoto,
  });
  assert.deepEqual(await queue(), []);
});

test('five submissions at once make one pending application', async (t) => {
  const { apply, addUser } = await deskFor(t);
  const user = await addUser();
  assert.deepEqual(await tallyAtOnce(5, () => apply(user)), { 201: 1, already_pending: 4 });
});

test('a rejection needs a reason, which the applicant sees before applying again', async (t) => {
  const { apply, addUser, review, me } = await deskFor(t);
  const user = await addUser();
  const { application } = (await apply(user)).body;
  assert.deepEqual((await review(application, 'reject', { reason: ' ' })).body.fields, {
    reason: PROBLEMS.required,
  });

  await review(application, 'reject', { reason: 'The pin is in the sea' });
  const rejected = await me(user);
  assert.deepEqual([rejected.application.rejectReason, rejected.cafe], ['The pin is in the sea', null]);
  assert.equal((await review(application, 'approve')).body.error, 'already_reviewed');

  assert.equal((await apply(user)).status, 201);
  assert.equal((await me(user)).application.status, 'pending');
});

test('reviewers who approve at once make one café', async (t) => {
  const { apply, addUser, review, db } = await deskFor(t);
  const { application } = (await apply(await addUser())).body;
  assert.deepEqual(await tallyAtOnce(6, () => review(application, 'approve')), {
    200: 1,
    already_reviewed: 5,
  });
  assert.equal((await db.read.selectFrom('cafes').select('id').execute()).length, 1);
  assert.equal((await review({ id: 'none' }, 'approve')).status, 404);
});

test("a tax number is flagged while another person's café or application has it", async (t) => {
  const { apply, addUser, review, queue } = await deskFor(t);
  const flags = async () => (await queue()).map(({ taxNumberInUse }) => taxNumberInUse);
  const rejected = (await apply(await addUser())).body.application;
  await review(rejected, 'reject', { reason: 'Closed' });
  const first = (await apply(await addUser())).body.application;
  assert.deepEqual(await flags(), [false]);
  await apply(await addUser(), { taxNumber: '454 053 6920' });
  assert.deepEqual(await flags(), [true, true]);
  await review(first, 'approve');
  assert.deepEqual(await flags(), [true]);
});

test('an admin who opens a café stays an admin, and gets the Panel', async (t) => {
  const { apply, admin, review, me, call } = await deskFor(t);
  await review((await apply(admin)).body.application, 'approve');
  assert.equal((await me(admin)).user.role, 'admin');
  assert.equal((await call('GET', '/panel/offers', { as: admin })).status, 200);
});
