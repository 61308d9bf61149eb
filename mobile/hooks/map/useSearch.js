import { useCallback, useEffect, useEffectEvent, useState } from 'react';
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

  // The search key means deals if any match, else the best place, and may have to wait to know which.
  const [submitted, setSubmitted] = useState(null);
  const canAnswer = submitted?.draft === draft && (!results?.isPending || results.deals.length > 0);
  const answer = useEffectEvent(() => {
    setSubmitted(null);
    if (!results || results.deals.length > 0) filterMap();
    else if (results.places.length > 0) choosePlace(results.places[0]);
  });
  useEffect(() => {
    if (!canAnswer) return undefined;
    const timer = setTimeout(() => answer());
    return () => clearTimeout(timer);
  }, [canAnswer]);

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
    submit: () => setSubmitted({ draft }),
  };
}
