import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ErrorBoundary } from './components/ErrorBoundary';
import { FontGate } from './components/themes/FontGate';
import { Toasts } from './components/Toasts';
import './config/i18n';
import { Navigation } from './navigation/Navigation';
import { persistor, store } from './redux/store';

export default function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <PersistGate persistor={persistor}>
            <FontGate>
              <StatusBar style="auto" />
              <ErrorBoundary>
                <Navigation />
              </ErrorBoundary>
              <Toasts />
            </FontGate>
          </PersistGate>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
