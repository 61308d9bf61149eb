import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';
import { SignInInvitation } from '../components/account/SignInInvitation';
import { EmptyState, FailedState } from '../components/EmptyState';
import { FavouriteRow } from '../components/favourites/FavouriteRow';
import { MapButton } from '../components/MapButton';
import { OfferRowSkeleton } from '../components/offers/OfferRow';
import { OfflineTag } from '../components/OfflineTag';
import { Screen } from '../components/Screen';
import { showMessage } from '../components/Toasts';
import { useFavourites } from '../hooks/useFavourites';
import { useTabBarClearance } from '../navigation/TabBar';
import { selectIsSignedIn } from '../redux/slices/session.slice';

function NoFavourites({ cafes, error, refetch }) {
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const words = { icon: 'heart-outline', message: t('favourites.empty'), detail: t('favourites.why') };
  if (!isSignedIn) return <SignInInvitation {...words} />;
  if (cafes)
    return (
      <EmptyState {...words}>
        <MapButton />
      </EmptyState>
    );
  return error ? <FailedState error={error} onRetry={refetch} /> : <OfferRowSkeleton />;
}

export function Favourites() {
  const { t } = useTranslation();
  const { setFavourite, ...request } = useFavourites();

  async function remove(cafe) {
    if (!(await setFavourite(cafe, false))) return;
    showMessage(t('favourites.removed', { cafe: cafe.name }), {
      detail: t('favourites.undo'),
      icon: 'undo',
      onPress: () => setFavourite(cafe, true),
    });
  }

  return (
    <Screen isTab title={t('favourites.title')} action={<OfflineTag />} scrolls={false}>
      <FlatList
        data={request.cafes}
        renderItem={({ item }) => <FavouriteRow cafe={item} onRemove={() => remove(item)} />}
        ListEmptyComponent={<NoFavourites {...request} />}
        contentContainerStyle={{ paddingBottom: useTabBarClearance() }}
      />
    </Screen>
  );
}
