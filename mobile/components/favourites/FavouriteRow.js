import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { shallowEqual, useSelector } from 'react-redux';
import { Icon } from '../Icon';
import { selectWalk } from '../offers/offerText';
import { Picture } from '../offers/Picture';
import { RoundButton } from '../RoundButton';
import { Text } from '../Text';
import { themedStyles } from '../themes/theme';
import { Touchable } from '../Touchable';

const SWIPE_WIDTH = 120;

/** A followed café. A swipe to the left removes it, and so does its heart. */
export function FavouriteRow({ cafe, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useNavigation();
  const walk = useSelector((state) => selectWalk(state, cafe), shallowEqual);
  // A browser ends a mouse drag with a click.
  const isSwiped = useRef(false);

  const underside = () => (
    <View aria-hidden style={styles.underside}>
      <Icon name="heart-off-outline" color="danger" />
    </View>
  );
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={underside}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      onSwipeableOpen={onRemove}
      childrenContainerStyle={styles.row}
    >
      <Touchable onPress={() => isSwiped.current || navigate('Cafe', { id: cafe.id })} style={styles.link}>
        <View style={styles.picture}>
          <Picture photoUrl={cafe.photoUrl} />
        </View>
        <View style={styles.words}>
          <Text weight="bold">{cafe.name}</Text>
          <Text variant="caption" color="muted">
            {cafe.address}
          </Text>
          <Text variant="caption" weight="medium" color={cafe.status === 'suspended' ? 'danger' : 'text'}>
            {cafe.status === 'suspended' ? t('cafe.suspended') : walk?.sentence}
          </Text>
        </View>
      </Touchable>
      <RoundButton
        flat
        icon="heart"
        color="danger"
        label={t('favourites.unfollow', { cafe: cafe.name })}
        onPress={() => isSwiped.current || onRemove()}
      />
    </Swipeable>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  picture: { width: size.picture, height: size.picture, borderRadius: radius.card, overflow: 'hidden' },
  words: { flex: 1 },
  underside: {
    width: SWIPE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.dangerFill,
  },
}));
