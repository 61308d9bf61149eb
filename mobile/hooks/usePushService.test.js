import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { Linking, Text } from 'react-native';
import { Provider } from 'react-redux';
import { NotificationRow } from '../components/account/NotificationRow';
import { Toasts } from '../components/Toasts';
import { api } from '../redux/api/api';
import { showNewPushes } from '../redux/api/notifications';
import { signedIn, signedOut } from '../redux/slices/session.slice';
import { phone, resetPhone, tap } from '../testing/notificationsStandIn';
import { answerRequests, createTestStore } from '../testing/render';
import { usePushService } from './usePushService';

jest.mock('expo-notifications', () => require('../testing/notificationsStandIn'));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn(), unregisterTaskAsync: jest.fn() }));

const Stack = createNativeStackNavigator();
const user = { id: 'deniz', notifyEnabled: true };
const PUSH = { id: 'brownie', offerId: 'brownie', title: 'Martı Kahve', body: 'Brownie' };

const Offer = ({ route }) => <Text>Offer {route.params.id}</Text>;

function Services({ navigation, onService }) {
  onService(usePushService(navigation));
  return null;
}

async function launch({ cafes = [{ id: 'marti' }] } = {}) {
  const requests = answerRequests({ 'GET /favourites': () => ({ cafes }), 'PATCH /me': () => ({ user }) });
  const store = createTestStore();
  store.dispatch(signedIn({ token: 'token', user }));
  const navigation = createNavigationContainerRef();
  let pushService;
  render(
    <Provider store={store}>
      <NavigationContainer ref={navigation}>
        <Services navigation={navigation} onService={(service) => (pushService = service)} />
        <Stack.Navigator>
          <Stack.Screen name="Home" component={NotificationRow} />
          <Stack.Screen name="Offer" component={Offer} />
        </Stack.Navigator>
      </NavigationContainer>
      <Toasts />
    </Provider>,
  );
  await act(() => Promise.all(store.dispatch(api.util.getRunningQueriesThunk())));
  return {
    store,
    sentSettings: () => requests.filter(({ url }) => url === '/me').map(({ data }) => JSON.parse(data)),
    receive: (push) => act(() => store.dispatch(showNewPushes(pushService, [push]))),
  };
}

beforeEach(() => {
  // A toast's timers would outlive the test.
  jest.useFakeTimers();
  resetPhone();
  jest.clearAllMocks();
});

test('permission is asked once there is a café to hear from, and then the token is registered', async () => {
  const { store, sentSettings } = await launch({ cafes: [] });
  expect(phone.timesAsked).toBe(0);
  await act(async () => store.dispatch(api.util.upsertQueryData('favourites', undefined, [{ id: 'marti' }])));
  await waitFor(() => expect(sentSettings()).toEqual([{ pushToken: 'device-token' }]));
  expect(phone.timesAsked).toBe(1);
});

test('with no device token, a push is still raised once, and a tap opens its offer', async () => {
  phone.token = null;
  const { receive, sentSettings } = await launch();
  await waitFor(() => expect(registerTaskAsync).toHaveBeenCalled());
  await receive(PUSH);
  await receive(PUSH);
  expect(phone.tray).toMatchObject([
    {
      content: { title: 'New deal at Martı Kahve', body: 'Brownie' },
      trigger: { channelId: phone.channels[0] },
    },
  ]);
  act(() => tap(phone.tray[0]));
  expect(await screen.findByText('Offer brownie')).toBeTruthy();
  expect(sentSettings()).toEqual([]);
});

test('the tap that launched the app opens its offer, and not again at the next launch', async () => {
  tap({ content: { data: { offerId: 'latte' } } });
  await launch();
  expect(await screen.findByText('Offer latte')).toBeTruthy();
  expect(phone.lastTap).toBeNull();
});

test('a phone that refuses notifications is offered its settings, and still told inside the app', async () => {
  phone.allowsWhenAsked = false;
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { receive } = await launch();
  fireEvent.press(await screen.findByText('Settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(registerTaskAsync).not.toHaveBeenCalled();

  await receive(PUSH);
  fireEvent.press(await screen.findByText(/New deal at Martı Kahve/));
  expect(await screen.findByText('Offer brownie')).toBeTruthy();
});

test('signing out empties the tray and stops the background check', async () => {
  const { store, receive, sentSettings } = await launch();
  await waitFor(() => expect(sentSettings()).toHaveLength(1));
  await receive(PUSH);
  expect(phone.tray).toHaveLength(1);
  await act(async () => store.dispatch(signedOut()));
  await waitFor(() => expect(unregisterTaskAsync).toHaveBeenCalledWith(registerTaskAsync.mock.calls[0][0]));
  expect(phone.tray).toEqual([]);
});
