import { toIso } from '../../../rules/time.js';
import { createTestStore } from '../../testing/render';
import { codesReceived, selectSavedCodes } from './codes.slice';

const codeOf = (id, status) => ({ id, status, createdAt: toIso(id) });

function savedAfter(...replies) {
  const store = createTestStore();
  for (const codes of replies) store.dispatch(codesReceived(codes));
  return selectSavedCodes(store.getState());
}

test('a late reply neither loses a new code nor opens a redeemed one', () => {
  const [redeemed, claimed] = [codeOf(1, 'redeemed'), codeOf(2, 'open')];
  expect(savedAfter([redeemed], [claimed], [codeOf(1, 'open')])).toEqual([claimed, redeemed]);
});

test('every open code is saved, and only the newest twenty of the rest', () => {
  const closed = Array.from({ length: 30 }, (_, index) => codeOf(100 - index, 'expired'));
  expect(savedAfter([...closed, codeOf(1, 'open')])).toEqual([codeOf(1, 'open'), ...closed.slice(0, 20)]);
});
