import { createLocalPushService } from './localPushService';

test('the local PushService records registrations and emits a new offer', async () => {
  const pushService = createLocalPushService();
  const onOpen = jest.fn();
  await pushService.register('device-token');
  const stopListening = pushService.onOpen(onOpen);
  pushService.emitNewOffer('latte');
  stopListening();
  pushService.emitNewOffer('brownie');
  expect(pushService.registrations).toEqual(['device-token']);
  expect(onOpen.mock.calls).toEqual([['latte']]);
});
