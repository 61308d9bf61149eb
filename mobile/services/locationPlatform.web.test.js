import { checkLocationAccess } from '../redux/locationAccess';
import { accessChanged, selectAccess } from '../redux/slices/location.slice';
import { gps, locationAt, UNASKED } from '../testing/locationStandIn';
import { createTestStore } from '../testing/render';
import { watchPosition } from './location';

jest.mock('./locationPlatform', () => require('./locationPlatform.web'));

test("each watch is stopped by the browser's own id, so the next one still hears", async () => {
  const watches = new Map();
  let lastId = 40;
  globalThis.navigator = {
    geolocation: {
      watchPosition: (listener) => watches.set(++lastId, listener) && lastId,
      clearWatch: (id) => watches.delete(id),
    },
  };
  const [first, second] = [jest.fn(), jest.fn()];
  const stopFirst = watchPosition(first);
  stopFirst();
  watchPosition(second);
  await new Promise(setImmediate);

  expect([...watches.keys()]).toEqual([42]);
  watches.get(42)(locationAt({ lat: 41, lon: 29 }));
  expect([first.mock.calls, second.mock.calls]).toEqual([
    [],
    [[expect.objectContaining({ lat: 41, lon: 29 })]],
  ]);
});

test('an allowed prompt holds while Safari goes on saying "unasked"', async () => {
  const store = createTestStore();
  store.dispatch(accessChanged('granted'));
  gps.permission = UNASKED;
  await store.dispatch(checkLocationAccess());
  expect(selectAccess(store.getState())).toBe('granted');
});
