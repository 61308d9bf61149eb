import { ErrorBoundary } from '../components/ErrorBoundary';

/** Wraps each screen, so that one that throws takes no other with it. */
export function screenLayout({ route, navigation, children }) {
  const toMap = () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  return <ErrorBoundary onLeave={route.name === 'Map' ? undefined : toMap}>{children}</ErrorBoundary>;
}
