import BottomSheet, { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { memo, useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSelector } from 'react-redux';
import { selectView } from '../../../redux/slices/nearby.slice';
import { themedStyles } from '../../themes/theme';
import { Touchable } from '../../Touchable';
import { OfferList } from './OfferList';

const HANDLE_HEIGHT = 20;
// The heading beneath it has nothing to tap, so the handle's target reaches over it.
const HANDLE_TARGET = { width: 96, height: 44 };

function Background({ style }) {
  return <View style={[style, useStyles().background]} />;
}

/** The list on a sheet that rests over the lower part of the map, and drags up to the chips. */
export const OfferSheet = memo(function OfferSheet({ frame, scene, moves, onRaised }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useRef(null);
  const [isRaised, setIsRaised] = useState(false);
  const camera = useSelector((state) => selectView(state)?.camera);
  const raisedHeight = frame.height - frame.top;
  const snapPoints = useMemo(() => [frame.bottom, raisedHeight], [frame.bottom, raisedHeight]);
  const scroller = useBottomSheetScrollableCreator();

  // The sheet's `onChange` stays silent for a drag that ends right at the top.
  const position = useSharedValue(0);
  useAnimatedReaction(
    () => position.get() > 0.5,
    (isUp, wasUp) => isUp !== wasUp && scheduleOnRN(setIsRaised, isUp),
  );

  useEffect(() => {
    onRaised(isRaised);
    return () => onRaised(false);
  }, [isRaised, onRaised]);

  // Whoever moves the map wants to see it.
  const revealMove = useEffectEvent(() => moves.wasLastByUser() && sheet.current.collapse());
  useEffect(() => {
    revealMove();
  }, [camera]);

  const Handle = useCallback(
    () => (
      <View style={styles.handle}>
        <Touchable
          aria-label={t(isRaised ? 'list.lower' : 'list.raise')}
          onPress={() => sheet.current.snapToIndex(isRaised ? 0 : 1)}
          style={styles.handleTarget}
        >
          <View style={styles.grip} />
        </Touchable>
      </View>
    ),
    [isRaised, styles, t],
  );

  // The rows scroll only once the sheet is up, and a wheel or the Tab key cannot drag it there.
  const raise = () => isRaised || sheet.current.expand();
  const withoutFinger = Platform.OS === 'web' && {
    onWheel: raise,
    onKeyUp: ({ key }) => key === 'Tab' && raise(),
  };

  return (
    <BottomSheet
      ref={sheet}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={Background}
      handleComponent={Handle}
      animatedIndex={position}
    >
      <OfferList
        scene={scene}
        moves={moves}
        renderScrollComponent={scroller}
        // The sheet's content has no height until it is measured, and an unbounded list mounts every row.
        style={[styles.list, { height: raisedHeight - HANDLE_HEIGHT }]}
        {...withoutFinger}
      />
    </BottomSheet>
  );
});

const useStyles = themedStyles(({ colors, radius, shadow, space }) => ({
  background: {
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
    ...shadow.raised,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center' },
  handleTarget: { ...HANDLE_TARGET, alignItems: 'center', paddingTop: space.sm },
  grip: { width: 36, height: space.xs, borderRadius: radius.round, backgroundColor: colors.handle },
  list: { flexGrow: 0, flexShrink: 0, flexBasis: 'auto' },
}));
