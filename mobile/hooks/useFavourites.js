import { useSelector } from 'react-redux';
import { showError } from '../components/Toasts';
import { useFavouritesQuery, useSetFavouriteMutation } from '../redux/api/favourites';
import { selectSavedFavourites } from '../redux/slices/favourites.slice';
import { selectIsSignedIn } from '../redux/slices/session.slice';

/**
 * { cafes, error, refetch, setFavourite }: the saved cafés until the server answers, or null with none saved.
 * `setFavourite(cafe, isFavourite)` resolves to whether it was saved.
 */
export function useFavourites() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const saved = useSelector(selectSavedFavourites);
  const { currentData, error, refetch } = useFavouritesQuery(undefined, { skip: !isSignedIn });
  const [save] = useSetFavouriteMutation();

  async function setFavourite(cafe, isFavourite) {
    const result = await save({ cafe, isFavourite });
    if (result.error) showError(result.error);
    return !result.error;
  }

  return { cafes: currentData ?? saved, error, refetch, setFavourite };
}
