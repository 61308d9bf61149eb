import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useCodesQuery } from '../redux/api/codes';
import { selectSavedCodes } from '../redux/slices/codes.slice';
import { selectIsSignedIn } from '../redux/slices/session.slice';
import { useRefreshing } from './useRefreshing';

/** { codes, isWhole, error, refetch }: the saved codes at once, and the older ones when the server answers. */
export function useCodes() {
  const saved = useSelector(selectSavedCodes);
  const skip = !useSelector(selectIsSignedIn);
  const { currentData, error, refetch } = useCodesQuery(undefined, { ...useRefreshing(), skip });
  const codes = useMemo(() => {
    const savedIds = new Set(saved.map(({ id }) => id));
    return [...saved, ...(currentData?.codes ?? []).filter(({ id }) => !savedIds.has(id))];
  }, [saved, currentData]);
  return { codes, isWhole: Boolean(currentData), error, refetch };
}
