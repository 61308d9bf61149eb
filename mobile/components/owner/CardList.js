import { FlatList, View } from 'react-native';
import { useTabBarClearance } from '../../navigation/TabBar';
import { FailedState } from '../EmptyState';
import { Skeleton } from '../Skeleton';
import { themedStyles } from '../themes/theme';

function Gap() {
  return <View style={useStyles().gap} />;
}

/** A card for each item that `query` gives, in its loading, failed and `empty` states too. */
export function CardList({ query: { data, error, refetch }, header, empty, ...list }) {
  const styles = useStyles();
  const pending = error ? <FailedState error={error} onRetry={refetch} /> : <Skeleton height={160} />;
  // A recycling list would leave a browser's screen reader with the cards out of order.
  return (
    <FlatList
      data={data}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={data ? empty : pending}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={{ paddingBottom: useTabBarClearance() }}
      {...list}
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  header: { gap: space.md, paddingBottom: space.md },
  gap: { height: space.md },
}));
