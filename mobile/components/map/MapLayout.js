import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SIDE_COLUMN_WIDTH, useIsWide } from '../../navigation/layout';
import { useTabBarClearance } from '../../navigation/TabBar';
import { themedStyles, useTheme } from '../themes/theme';
import { PinCards } from './PinCards';
import { OfferList } from './sheet/OfferList';
import { OfferSheet } from './sheet/OfferSheet';

/** Out of sight and of a screen reader's reach, but still mounted, so that it keeps its place. */
function Veil({ isVeiled, style, children }) {
  const styles = useStyles();
  return (
    <View aria-hidden={isVeiled} style={[style, isVeiled ? styles.veiled : styles.seeThrough]}>
      {children}
    </View>
  );
}

/**
 * On a phone the list is a sheet over the map, and gives way to a pin's cards. A wide window has it beside the map.
 * `renderMap(floor)` is told how much of the map's foot is covered.
 */
export function MapLayout({
  frame,
  scene,
  moves,
  renderMap,
  controls,
  isSearching,
  chosenPin,
  onDropPin,
  onListRaised,
}) {
  const styles = useStyles();
  const { space } = useTheme();
  const isWide = useIsWide();
  const tabBarClearance = useTabBarClearance();
  const [cardsHeight, setCardsHeight] = useState(0);
  const hasCardsForSheet = Boolean(chosenPin) && !isWide;
  const { width: cardsWidth, ...cardsPlace } = isWide
    ? { left: SIDE_COLUMN_WIDTH + space.lg, width: SIDE_COLUMN_WIDTH - 2 * space.xxl, bottom: space.xxl }
    : { left: space.lg, width: frame.width - 2 * space.lg, bottom: tabBarClearance };
  return (
    <View style={styles.screen}>
      <Veil isVeiled={isSearching && !isWide} style={StyleSheet.absoluteFill}>
        {renderMap(hasCardsForSheet ? tabBarClearance + cardsHeight : frame.bottom)}
      </Veil>
      <View style={[styles.column, isWide && styles.sideColumn]}>
        {controls}
        <Veil
          isVeiled={isSearching || hasCardsForSheet}
          style={isWide ? styles.fill : StyleSheet.absoluteFill}
        >
          {isWide ? (
            <OfferList scene={scene} moves={moves} />
          ) : (
            <OfferSheet frame={frame} scene={scene} moves={moves} onRaised={onListRaised} />
          )}
        </Veil>
      </View>
      {chosenPin && !isSearching && (
        <PinCards
          key={chosenPin.id}
          pin={chosenPin}
          rows={scene.rows}
          width={cardsWidth}
          onHeight={setCardsHeight}
          onClose={onDropPin}
          style={cardsPlace}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  column: { flex: 1, pointerEvents: 'box-none' },
  sideColumn: { width: SIDE_COLUMN_WIDTH, backgroundColor: colors.surface, ...shadow.raised },
  fill: { flex: 1 },
  seeThrough: { pointerEvents: 'box-none' },
  // A browser would still let the Tab key into what is merely transparent.
  veiled: { opacity: 0, pointerEvents: 'none', ...(Platform.OS === 'web' && { visibility: 'hidden' }) },
}));
