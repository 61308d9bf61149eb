import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { filtersChanged, selectFilters } from '../../redux/slices/nearby.slice';
import { useSearchResults } from './useSearchResults';

/** The search box's state. Closed, it shows the words that the map is filtered by. */
export function useSearch(onPlace) {
  const dispatch = useDispatch();
  const { q } = useSelector(selectFilters);
  /** What is being typed, or null while the search is closed. */
  const [draft, setDraft] = useState(null);
  const results = useSearchResults(draft ?? '');

  const close = useCallback(() => {
    Keyboard.dismiss();
    setDraft(null);
  }, []);
  const finish = (words) => {
    dispatch(filtersChanged({ q: words }));
    close();
  };
  const choosePlace = (place) => {
    finish('');
    onPlace(place);
  };
  const filterMap = () => finish(results ? draft.trim() : '');

  return {
    isOpen: draft !== null,
    text: draft ?? q,
    results,
    open: () => setDraft((current) => current ?? q),
    type: setDraft,
    close,
    choosePlace,
    filterMap,
    clear() {
      dispatch(filtersChanged({ q: '' }));
      setDraft((current) => current && '');
    },
    /** The keyboard's search key. Before the answers are in, it cannot tell a street from a deal, and waits. */
    submit() {
      if (!results || results.deals.length > 0) filterMap();
      else if (!results.isPending && results.places.length > 0) choosePlace(results.places[0]);
    },
  };
}
