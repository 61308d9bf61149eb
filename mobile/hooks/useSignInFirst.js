import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useStore } from 'react-redux';
import { selectIsSignedIn } from '../redux/slices/session.slice';

/** Gives `signInFirst(action)`, which runs the action now, or on coming back from signing in. */
export function useSignInFirst() {
  const store = useStore();
  const navigation = useNavigation();
  const interrupted = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const action = interrupted.current;
      interrupted.current = null;
      if (selectIsSignedIn(store.getState())) action?.();
    }, [store]),
  );

  return (action) => {
    if (selectIsSignedIn(store.getState())) return action?.();
    interrupted.current = action;
    return navigation.navigate('SignIn', { after: 'back' });
  };
}
