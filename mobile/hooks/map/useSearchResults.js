import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { beginsWords, searchWords } from '../../../rules/search.js';
import { entriesOf, nearestMatching } from '../../components/map/entries';
import { useNearestQuery } from '../../redux/api/nearby';
import { useGeocodeQuery } from '../../redux/api/places';
import { selectSavedReply } from '../../redux/slices/nearby.slice';
import { useDebounced } from '../useDebounced';
import { useMatchContext } from './useMatchContext';

const SHOWN = { places: 4, cafes: 4, deals: 10 };
// More than are shown, so that cafés with many deals do not crowd the others out.
const OFFERS_ASKED = 40;

/** Places, cafés and deals for what is typed. The saved list answers first, and alone when offline. */
export function useSearchResults(text) {
  const context = useMatchContext({ isPaused: text === '' });
  const saved = useSelector(selectSavedReply);
  const near = context.origin;
  const typedWords = searchWords(text);
  const q = useDebounced(text.trim());
  const isAsking = searchWords(q).length > 0;
  const offers = useNearestQuery(isAsking ? { near, filters: { q }, limit: OFFERS_ASKED } : skipToken);
  const places = useGeocodeQuery(isAsking ? { q, near } : skipToken);
  if (typedWords.length === 0) return null;

  const matchesIn = (reply) => nearestMatching(entriesOf(reply), { ...context, filters: { q: text } });
  const isCurrent = q === text.trim();
  const served = matchesIn(offers.data);
  const deals = served.length > 0 || (isCurrent && offers.currentData) ? served : matchesIn(saved);
  const cafes = new Set(
    deals.map(({ cafe }) => cafe).filter(({ name }) => beginsWords(typedWords, searchWords(name))),
  );
  return {
    places: (places.error ? [] : (places.data?.places ?? [])).slice(0, SHOWN.places),
    cafes: [...cafes].slice(0, SHOWN.cafes),
    deals: deals.slice(0, SHOWN.deals),
    isPending: !isCurrent || offers.isFetching || places.isFetching,
    error: offers.error ?? places.error,
  };
}
