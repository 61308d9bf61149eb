import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from './config.js';
import { OperatorError } from './OperatorError.js';

test('by default it listens on the loopback, trusts no proxy and accepts no local purchase', () => {
  const { HOST, PORT, TRUST_PROXY, BILLING } = readConfig({});
  assert.deepEqual([HOST, PORT, TRUST_PROXY, BILLING], ['127.0.0.1', 3000, undefined, undefined]);
});

test('empty settings count as unset', () => {
  assert.deepEqual(readConfig({ PORT: '', HOST: ' ', BILLING: '', TRUST_PROXY: '\r' }), readConfig({}));
});

test('spaces, a carriage return and a trailing comma change nothing', () => {
  const config = readConfig({
    PORT: ' 8080\r',
    TRUST_PROXY: '127.0.0.1, ::1, 10.0.0.0/8,',
    DEFAULT_CITY: 'İzmir, 38.42, 27.14',
  });
  assert.equal(config.PORT, 8080);
  assert.deepEqual(config.TRUST_PROXY, ['127.0.0.1', '::1', '10.0.0.0/8']);
  assert.deepEqual(config.DEFAULT_CITY, { city: 'İzmir', lat: 38.42, lon: 27.14 });
});

const BAD_SETTINGS = {
  PORT: ['http', '-1', '65536', '80.5', '0x50'],
  PLAN_PRICE: ['0', '499.00', '499,00', '₺499'],
  RATE_LIMIT_PER_MINUTE: ['0', '12.000', 'many'],
  SMTP_URL: ['mail.example.com', 'https://user:secret@mail.example.com'],
  BILLING: ['true'],
  SUPPORT_EMAIL: ['support'],
  TRUST_PROXY: ['true', 'proxy.example.com', '10.0.0.0/33', '0.0.0.0/0', '::/0'],
  DEFAULT_CITY: ['İzmir', 'İzmir,38,42,27,14', 'İzmir,91,27', 'İzmir,,27', 'İzmir,north,east'],
};

for (const [name, values] of Object.entries(BAD_SETTINGS)) {
  test(`a bad ${name} gets one line that names it and repeats no secret`, () => {
    for (const value of values) {
      assert.throws(
        () => readConfig({ [name]: value }),
        (error) =>
          error instanceof OperatorError &&
          error.message.startsWith(`${name}: `) &&
          !/\n|secret|Invalid input/.test(error.message),
        value,
      );
    }
  });
}
