import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { subjectsOf } from '../live/changes.js';
import { findPushes } from '../notifications/pushes.js';

const IDS_PER_QUERY = 500;
const MAX_SOCKETS_A_USER = 20;

async function inBatches(items, work) {
  for (let start = 0; start < items.length; start += IDS_PER_QUERY) {
    await work(items.slice(start, start + IDS_PER_QUERY));
    await yieldToRequests();
  }
}

/**
 * This server's sockets, a room for each user. It sends `changed` when the app should fetch the user's
 * things again, and `push` with a notification.
 */
export class Rooms {
  #context;
  #socketsByUser = new Map();
  #work = Promise.resolve();

  constructor(context) {
    this.#context = context;
  }

  /** `socket.data` is { userId, tokenHash }. Its first `changed` covers whatever it missed while away. */
  admit(socket) {
    const { userId } = socket.data;
    const room = this.#socketsByUser.get(userId) ?? new Set();
    this.#socketsByUser.set(userId, room.add(socket));
    socket.on('disconnect', () => {
      room.delete(socket);
      if (room.size === 0) this.#socketsByUser.delete(userId);
    });
    const [oldest] = room;
    if (room.size > MAX_SOCKETS_A_USER) oldest.disconnect(true);
    this.#enqueue(() => this.#tellOfChange([socket]));
  }

  /** Returns at once, because every writer waits for the feed's listeners. */
  hear(changes) {
    if (this.#socketsByUser.size === 0) return;
    const mayHaveMissedSome = changes.some(({ kind }) => kind === 'everyone');
    const changedUserIds = mayHaveMissedSome ? this.#userIds() : subjectsOf(changes, 'user');
    const sockets = changedUserIds.flatMap((userId) => this.#socketsOf(userId));
    const offerIds = subjectsOf(changes, 'push');
    this.#enqueue(() => inBatches(sockets, (batch) => this.#tellOfChange(batch)));
    this.#enqueue(() => inBatches(offerIds, (batch) => this.#deliverPushes(batch)));
  }

  settled() {
    return this.#work;
  }

  #userIds() {
    return [...this.#socketsByUser.keys()];
  }

  #socketsOf(userId) {
    return [...(this.#socketsByUser.get(userId) ?? [])];
  }

  #enqueue(task) {
    this.#work = this.#work.then(task).catch((error) => {
      this.#context.log.error({ err: error }, 'Cannot tell sockets of a change');
      // Apps reconnect after a drop, and catch up then.
      for (const socket of this.#userIds().flatMap((userId) => this.#socketsOf(userId))) socket.conn.close();
    });
  }

  async #tellOfChange(sockets) {
    const sessions = await this.#context.db.read
      .selectFrom('sessions')
      .select('tokenHash')
      .where(
        'tokenHash',
        'in',
        sockets.map((socket) => socket.data.tokenHash),
      )
      .execute();
    const alive = new Set(sessions.map((session) => session.tokenHash));
    for (const socket of sockets) {
      if (alive.has(socket.data.tokenHash)) socket.emit('changed');
      else socket.disconnect(true);
    }
  }

  #deliverPushes(offerIds) {
    return inBatches(this.#userIds(), async (userIds) => {
      for (const { userId, notification } of await findPushes(this.#context, { userIds, offerIds })) {
        for (const socket of this.#socketsOf(userId)) socket.emit('push', notification);
      }
    });
  }
}
