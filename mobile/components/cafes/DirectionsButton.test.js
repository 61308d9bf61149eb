import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { renderInApp } from '../../testing/render';
import { DirectionsButton } from './DirectionsButton';

test("Directions hands a walking route to the phone's own maps app", async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue();
  renderInApp(<DirectionsButton cafe={{ lat: 40.9868, lon: 29.0275 }} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Directions' }));
  expect(Linking.openURL).toHaveBeenCalledWith(
    {
      ios: 'https://maps.apple.com/?daddr=40.9868,29.0275&dirflg=w',
      android: 'https://www.google.com/maps/dir/?api=1&destination=40.9868,29.0275&travelmode=walking',
    }[Platform.OS],
  );
});
