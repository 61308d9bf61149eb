import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { test } from 'node:test';
import { BufferPool } from './BufferPool.js';

test('memory is lent again only once its reply has been sent', () => {
  const pool = new BufferPool();
  const slow = new EventEmitter();
  const { buffer } = pool.lend(10, slow);
  assert.notEqual(pool.lend(10, new EventEmitter()).buffer, buffer);
  slow.emit('finish');
  slow.emit('finish');
  assert.equal(pool.lend(20, new EventEmitter()).buffer, buffer);
  assert.notEqual(pool.lend(20, new EventEmitter()).buffer, buffer);
});

test('a reply of any length gets just that many bytes', () => {
  for (const length of [1, 50_000, 500_000])
    assert.equal(new BufferPool().lend(length, new EventEmitter()).length, length);
});
