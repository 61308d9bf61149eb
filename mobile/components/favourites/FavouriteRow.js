import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { shallowEqual, useSelector } from 'react-redux';
import { useHasLargeText } from '../../navigation/layout';
import { OpenNow } from '../cafes/CafeDetails';
import { Icon } from '../Icon';
import { selectWalk } from '../offers/offerText';
import { Thumbnail } from '../offers/Thumbnail';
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
  const hasLargeText = useHasLargeText();
  const isSuspended = cafe.status === 'suspended';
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
        {!hasLargeText && <Thumbnail photoUrl={cafe.photoUrl} />}
        <View style={styles.words}>
          <Text weight="bold">{cafe.name}</Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {cafe.address}
          </Text>
          {cafe.hours && !isSuspended && <OpenNow variant="caption" cafe={cafe} />}
          <Text variant="caption" weight="medium" color={isSuspended ? 'danger' : 'text'}>
            {isSuspended ? t('cafe.suspended') : walk?.sentence}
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

const useStyles = themedStyles(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
  underside: {
    width: SWIPE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.dangerFill,
  },
}));
