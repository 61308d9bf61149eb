import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { OUT_OF_SIGHT_MS } from '../../components/owner/useTill';
import { answerRequests, renderInApp } from '../../testing/render';
import { Scan } from './Scan';

const mockCamera = { permission: null, ask: jest.fn(), recheck: jest.fn() };

jest.mock('expo-camera', () => {
  const { View } = require('react-native');
  return {
    CameraView: (props) => <View testID="camera" {...props} />,
    useCameraPermissions: () => [mockCamera.permission, mockCamera.ask, mockCamera.recheck],
  };
});

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const LATTE = { value: 'K7M4QX', title: 'Latte', type: 'discount', originalPrice: 130_00, dealPrice: 85_00 };

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

function openScan(permission) {
  mockCamera.permission = permission;
  const requests = answerRequests({
    'POST /codes/lookup': () => ({ code: LATTE }),
    'POST /codes/redeem': () => ({ code: LATTE }),
  });
  renderInApp(<Scan />);
  return () => requests.map(({ url }) => url);
}

/** Gives `showQr(text, { after })`, which reports a QR that many milliseconds after the last one. */
async function holdCamera() {
  // Only the first callback is used, as in a browser.
  const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  return (data, { after = 100 } = {}) => {
    now += after;
    return act(async () => onBarcodeScanned({ data }));
  };
}

afterEach(() => jest.restoreAllMocks());

test('a QR makes one request for as long as it stays in sight, and another when it is shown anew', async () => {
  const urls = openScan(GRANTED);
  const showQr = await holdCamera();
  for (let frame = 0; frame < 5; frame += 1) await showQr('K7M4QX');
  expect(await screen.findByText('Charge ₺85')).toBeVisible();
  await press('Redeem');
  await screen.findByText('Redeemed');
  await showQr('K7M4QX', { after: OUT_OF_SIGHT_MS - 1 });
  await press('Next customer');
  await showQr('K7M4QX', { after: OUT_OF_SIGHT_MS - 1 });
  expect(urls()).toEqual(['/codes/lookup', '/codes/redeem']);

  await showQr('K7M4QX', { after: OUT_OF_SIGHT_MS });
  await screen.findByText('Charge ₺85');
  expect(urls()).toHaveLength(3);
});

test("the next customer's QR waits its turn, and is then read at once", async () => {
  const urls = openScan(GRANTED);
  const showQr = await holdCamera();
  await showQr('K7M4QX');
  await showQr('ABCDEF');
  await press('Not now');
  expect(urls()).toHaveLength(1);
  await showQr('ABCDEF');
  await screen.findByText('Charge ₺85');
  expect(urls()).toHaveLength(2);
});

test('a QR that is not ours is "Not found", and is not sent anywhere', async () => {
  const urls = openScan(GRANTED);
  const showQr = await holdCamera();
  await showQr('WIFI:S:Cafe;P:secret;;');
  expect(await screen.findByText('Not found')).toBeVisible();
  expect(urls()).toEqual([]);
});

test('the camera is asked for on first opening', async () => {
  openScan({ status: 'undetermined', granted: false, canAskAgain: true });
  await screen.findByLabelText("Customer's code");
  expect(mockCamera.ask).toHaveBeenCalledTimes(1);
});

test('with the camera denied for good, typing works and "Turn on" opens Settings', async () => {
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  openScan({ status: 'denied', granted: false, canAskAgain: false });
  await press('Turn on');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.queryByTestId('camera')).toBeNull();

  fireEvent.changeText(screen.getByLabelText("Customer's code"), 'k7m-4qx');
  await press('Check code');
  expect(await screen.findByText('Charge ₺85')).toBeVisible();
});
