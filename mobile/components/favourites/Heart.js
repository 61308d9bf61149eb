import { useTranslation } from 'react-i18next';
import { useFavourites } from '../../hooks/useFavourites';
import { useSignInFirst } from '../../hooks/useSignInFirst';
import { RoundButton } from '../RoundButton';

export function Heart({ cafe }) {
  const { t } = useTranslation();
  const signInFirst = useSignInFirst();
  const { cafes, setFavourite } = useFavourites();
  const isFavourite = Boolean(cafes?.some(({ id }) => id === cafe.id));
  return (
    <RoundButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'danger' : 'text'}
      label={t(isFavourite ? 'favourites.unfollow' : 'favourites.follow', { cafe: cafe.name })}
      onPress={() => signInFirst(() => setFavourite(cafe, !isFavourite))}
    />
  );
}
