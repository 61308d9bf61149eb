import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../redux/slices/server.slice';
import { selectIsSignedIn } from '../redux/slices/session.slice';

/** Code that a browser fetches once someone is signed in, and again after an outage if it has to. Null until then. */
export function useSignedInModule(load) {
  const isSignedIn = useSelector(selectIsSignedIn);
  const isOffline = useSelector(selectIsOffline);
  const [module, setModule] = useState(null);
  useEffect(() => {
    if (isSignedIn && !isOffline && !module) load().then(setModule, () => null);
  }, [load, isSignedIn, isOffline, module]);
  return module;
}
