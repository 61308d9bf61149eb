import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { CATEGORIES } from '../../../../rules/offers.js';
import { filtersChanged, selectFilters } from '../../../redux/slices/nearby.slice';
import { Text } from '../../Text';
import { themedStyles } from '../../themes/theme';
import { Touchable } from '../../Touchable';
import { countText } from '../countText';
import { totalOf } from '../pins';

function Chip({ name, count, isChosen, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={count ? `${name}, ${count}` : name}
      onPress={onPress}
      style={[styles.chip, isChosen && styles.chosen]}
    >
      <Text variant="caption" weight="bold" color={isChosen ? 'onPrimary' : 'text'}>
        {name}
      </Text>
      <Text variant="caption" weight={isChosen ? 'bold' : 'regular'} color={isChosen ? 'onPrimary' : 'muted'}>
        {count ?? '–'}
      </Text>
    </Touchable>
  );
}

export function CategoryChips({ scene }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const chosen = useSelector(selectFilters).category;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('map.categories')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {[null, ...CATEGORIES].map((category) => (
        <Chip
          key={category}
          name={t(`categories.${category ?? 'all'}`)}
          count={scene.counts && countText(totalOf(scene.counts, category), scene)}
          isChosen={category === chosen}
          onPress={() => dispatch(filtersChanged({ category }))}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow, size, space }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
  chip: {
    flexGrow: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
    ...shadow.soft,
  },
  chosen: { backgroundColor: colors.primary },
}));
