import { signedIn } from '../redux/slices/session.slice';

// Each launch loads the modules afresh, as a phone does. Only what it has saved carries over.
const mockPhone = { saved: new Map(), keychain: new Map(), tray: [], tasks: new Map() };

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockPhone.saved.get(key),
  setItem: async (key, text) => mockPhone.saved.set(key, text),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockPhone.keychain.get(key),
  setItemAsync: async (key, text) => mockPhone.keychain.set(key, text),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: async ({ content }) => mockPhone.tray.push(content.data.offerId),
}));
jest.mock('expo-task-manager', () => ({ defineTask: (name, task) => mockPhone.tasks.set(name, task) }));
jest.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 1, Failed: 2 } }));

const pushOf = (id) => ({ id, offerId: id, title: 'Martı Kahve', body: 'Latte' });

/** `reply(request)` answers for the server. */
function launch(reply) {
  jest.resetModules();
  require('../redux/api/sendRequest').http.defaults.adapter = async (request) => ({
    headers: {},
    ...reply(request),
  });
  require('./backgroundCheck');
  const runCheck = mockPhone.tasks.get(require('./PushService').PUSH_CHECK_TASK);
  return { runCheck, ...require('../redux/store') };
}

const serving =
  (...ids) =>
  ({ headers }) => {
    expect(headers.Authorization).toBe('Bearer secret-token');
    return { status: 200, data: { notifications: ids.map(pushOf) } };
  };

// The store's cache timers would outlive the test.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

test('a closed app raises each new push once, with the session from the keychain', async () => {
  const server = jest.fn(serving());
  const first = launch(server);
  expect(await first.runCheck()).toBe(1);
  expect(server).not.toHaveBeenCalled();
  first.store.dispatch(signedIn({ token: 'secret-token', user: { notifyEnabled: true } }));
  await first.persistor.flush();
  expect([...mockPhone.keychain.values()].join()).toContain('secret-token');
  expect([...mockPhone.saved.values()].join()).not.toContain('secret-token');

  expect(await launch(serving('latte')).runCheck()).toBe(1);
  expect(await launch(serving('brownie', 'latte')).runCheck()).toBe(1);
  expect(await launch(() => ({ status: 502, data: 'Bad gateway' })).runCheck()).toBe(2);
  expect(mockPhone.tray).toEqual(['latte', 'brownie']);

  await launch(() => ({ status: 401, data: { error: 'signed_out' } })).runCheck();
  expect([...mockPhone.keychain.values()].join()).not.toContain('secret-token');
});
