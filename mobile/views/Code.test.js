import { screen } from '@testing-library/react-native';
import { MINUTE, toIso } from '../../rules/time.js';
import { signedIn } from '../redux/slices/session.slice';
import { answerRequests, createTestStore, renderInApp } from '../testing/render';
import { Code } from './Code';

const SERVER_NOW = Date.parse('2031-03-10T09:00:00Z');

test("on a phone whose clock is years out, the code shows with its QR and the server's countdown", async () => {
  const code = {
    id: 'code',
    value: 'K7M4QX',
    status: 'open',
    title: 'Turkish coffee',
    type: 'gift',
    giftText: 'Free lokum',
    createdAt: toIso(SERVER_NOW - 10 * MINUTE),
    expiresAt: toIso(SERVER_NOW + 20 * MINUTE),
    cafe: { name: 'Köz Ocağı', lat: 41, lon: 29 },
  };
  answerRequests({ 'GET /codes': () => ({ codes: [code], now: toIso(SERVER_NOW) }) });
  const store = createTestStore();
  store.dispatch(signedIn({ token: 'token', user: {} }));
  renderInApp(<Code route={{ params: { id: code.id } }} />, store);

  expect(await screen.findByText('K7M4QX')).toBeTruthy();
  expect(screen.getByLabelText('QR of your code')).toBeTruthy();
  expect(screen.getByText('Köz Ocağı · Free lokum')).toBeTruthy();
  expect(screen.getByRole('timer')).toHaveTextContent(/^(20:0[01]|19:\d\d)$/);
});
