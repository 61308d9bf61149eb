import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { api } from '../redux/api/api';
import { http } from '../redux/api/sendRequest';
import { createStore } from '../redux/createStore';

const stores = [];

// Resetting stops the store's polling and cache timers.
afterEach(() => stores.splice(0).forEach((store) => store.dispatch(api.util.resetApiState())));

export function createTestStore() {
  stores.push(createStore());
  return stores.at(-1);
}

/** Renders inside the store and a navigation container. Gives Testing Library's result, with `store`. */
export function renderInApp(element, store = createTestStore()) {
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <NavigationContainer>{children}</NavigationContainer>
    </Provider>
  );
  return { store, ...render(element, { wrapper }) };
}

/**
 * Answers the app's requests from `{ 'GET /path': (request) => body }`, and gives the list of requests made.
 * A body with `error` is a refusal, with its `status`. Any other request finds no server.
 */
export function answerRequests(routes) {
  const requests = [];
  http.defaults.adapter = async (request) => {
    requests.push(request);
    const data = await routes[`${request.method.toUpperCase()} ${request.url}`](request);
    return { status: data?.error ? data.status : data ? 200 : 204, data, headers: {}, config: request };
  };
  return requests;
}
