import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../themes/theme';
import { CategoryChips } from './controls/CategoryChips';
import { FilterButton } from './controls/FilterButton';
import { LocationBanner } from './controls/LocationBanner';
import { SearchBox } from './search/SearchBox';
import { SearchResults } from './search/SearchResults';

/** What floats at the top: the search box, then its results, or the filters, chips and banner. */
export function MapControls({ scene, search }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.controls, search.isOpen && styles.searching, { paddingTop: top }]}>
      <View style={styles.searchRow}>
        <SearchBox
          text={search.text}
          isOpen={search.isOpen}
          onFocus={search.open}
          onChangeText={search.type}
          onSubmitEditing={search.submit}
          onClear={search.clear}
          onClose={search.close}
        />
        {!search.isOpen && <FilterButton scene={scene} />}
      </View>
      {search.isOpen ? (
        <SearchResults
          text={search.text.trim()}
          results={search.results}
          onPlace={search.choosePlace}
          onFilter={search.filterMap}
          onClose={search.close}
        />
      ) : (
        <>
          <CategoryChips scene={scene} />
          <LocationBanner />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  controls: { pointerEvents: 'box-none' },
  searching: { height: '100%', backgroundColor: colors.background, pointerEvents: 'auto' },
  searchRow: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
}));
