import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { answerRequests, renderInApp } from '../../testing/render';
import { ApplicationForm } from './ApplicationForm';

jest.mock('@react-native-community/datetimepicker', () => require('../../testing/pickerStandIn'));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

// A phone's FormData takes a file by its address, which Node's does not. axios looks for it as it loads.
jest.mock('axios', () => {
  global.FormData = require('react-native/Libraries/Network/FormData').default;
  return jest.requireActual('axios');
});

const Stack = createNativeStackNavigator();

// The handler's own promise is not awaited, since an upload stays open until the test ends it.
const press = (label) => act(async () => void fireEvent.press(screen.getByText(label)));

test("an application is sent with a pin from the phone's map, once its photo has gone up", async () => {
  let finishUpload;
  const requests = answerRequests({
    'GET /geo/city': () => ({ city: 'İstanbul', lat: 41, lon: 29 }),
    'POST /photos': () => new Promise((resolve) => (finishUpload = resolve)),
    'POST /applications': () => ({ application: {} }),
  });
  const sent = (url) => requests.find((request) => request.url === url);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///cafe.jpg', fileSize: 9 }] });
  renderInApp(
    <Stack.Navigator>
      <Stack.Screen name="Business" component={ApplicationForm} />
    </Stack.Navigator>,
  );

  const typed = {
    'Café name': 'Köz',
    Address: 'Moda 1',
    'Tax number': '4540536920',
    Phone: '0216 345 00 00',
  };
  for (const [label, text] of Object.entries(typed))
    fireEvent.changeText(await screen.findByLabelText(label), text);
  fireEvent(screen.getByTestId('pin-map'), 'layout', { nativeEvent: { layout: { width: 358 } } });
  const coordinate = { latitude: 40.98, longitude: 29.02 };
  fireEvent.press(await screen.findByTestId('native-map'), { nativeEvent: { coordinate } });
  await press('Cash');

  await press('Choose a photo');
  await waitFor(() => expect(sent('/photos')).toBeDefined());
  expect(launchImageLibraryAsync.mock.lastCall[0].preferredAssetRepresentationMode).toBe('compatible');
  expect(sent('/photos').data.getParts()).toMatchObject([
    { fieldName: 'photo', uri: 'file:///cafe.jpg', type: 'image/jpeg' },
  ]);
  expect(screen.getByText('Send application')).toBeDisabled();
  finishUpload({ photoUrl: '/photos/p1' });
  await screen.findByText('Remove photo');

  await press('Send application');
  await waitFor(() => expect(sent('/applications')).toBeDefined());
  expect(JSON.parse(sent('/applications').data).cafeDraft).toMatchObject({
    lat: 40.98,
    lon: 29.02,
    phone: '+902163450000',
    photoUrl: '/photos/p1',
  });
});
