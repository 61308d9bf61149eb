import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsSignedIn } from '../redux/slices/session.slice';
import { keepLoading } from '../services/keepLoading';

/** Code that a browser fetches once someone is signed in. Null until it has come. */
export function useSignedInModule(load) {
  const isSignedIn = useSelector(selectIsSignedIn);
  const [module, setModule] = useState(null);
  useEffect(() => (isSignedIn ? keepLoading(load, { onLoad: setModule }) : undefined), [load, isSignedIn]);
  return module;
}
