import { ErrorBoundary } from '../components/ErrorBoundary';
import { goToMap } from './goToMap';

/** Wraps each screen, so that one that throws takes no other with it. */
export function screenLayout({ route, navigation, children }) {
  const toMap = () => goToMap(navigation);
  return <ErrorBoundary onLeave={route.name === 'Map' ? undefined : toMap}>{children}</ErrorBoundary>;
}
