import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** For RTK Query's `setupListeners`: tells the store when the app is in front and when it has a connection. */
export function watchDevice(dispatch, { onFocus, onFocusLost, onOnline, onOffline }) {
  // NetInfo would otherwise probe a Google address. Our own requests show whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let wasConnected = true;
  const stopWatchingNetwork = NetInfo.addEventListener((network) => {
    const isConnected = network.isConnected !== false;
    if (isConnected !== wasConnected) dispatch(isConnected ? onOnline() : onOffline());
    wasConnected = isConnected;
  });

  // iOS is 'inactive' under its own permission prompts, which is not leaving the app.
  const report = (appState) => {
    if (appState === 'active') dispatch(onFocus());
    if (appState === 'background') dispatch(onFocusLost());
  };
  report(AppState.currentState);
  const appStateWatch = AppState.addEventListener('change', report);

  return () => {
    stopWatchingNetwork();
    appStateWatch.remove();
  };
}
