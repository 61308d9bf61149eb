import { BlurView } from 'expo-blur';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { themedStyles, useTheme } from '../components/themes/theme';
import { Touchable } from '../components/Touchable';
import { SIDE_COLUMN_WIDTH, useIsWide } from './layout';

const LINE_WIDTH = 44;
// Three labels must share the bar, as in the phones' own tab bars.
const MAX_LABEL_SCALE = 1.25;

function useBarOffset() {
  const { space } = useTheme();
  return Math.max(useSafeAreaInsets().bottom, space.md);
}

/** The room that a tab's content leaves at its foot for the floating bar. */
export function useTabBarClearance() {
  const { size, space } = useTheme();
  return useBarOffset() + size.tabBar + space.md;
}

function Tab({ options, isFocused, onPress }) {
  const styles = useStyles();
  const color = isFocused ? 'accent' : 'muted';
  const [outline, solid] = options.tabBarIcon;
  return (
    <Touchable
      role="tab"
      aria-selected={isFocused}
      aria-label={options.tabBarAccessibilityLabel ?? options.title}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={isFocused ? solid : outline} size={26} color={color} />
        {options.tabBarBadge > 0 && <Badge count={options.tabBarBadge} style={styles.badge} />}
      </View>
      <Text
        variant="caption"
        weight={isFocused ? 'bold' : 'regular'}
        color={color}
        numberOfLines={1}
        maxScale={MAX_LABEL_SCALE}
      >
        {options.title}
      </Text>
    </Touchable>
  );
}

/** The floating pill. A tab's `tabBarIcon` option is [outline, solid] icon names. */
export function TabBar({ state, descriptors, navigation }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const [width, setWidth] = useState(0);
  const lineLeft = (width / state.routes.length) * (state.index + 0.5) - LINE_WIDTH / 2;
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: withTiming(lineLeft) }] }));
  const isBesideMap = useIsWide() && state.routes[state.index].name === 'Map';
  return (
    <View style={[styles.holder, isBesideMap && styles.besideMap, { bottom: useBarOffset() }]}>
      <View style={styles.pill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <BlurView intensity={30} tint={isDark ? 'dark' : 'light'} style={styles.blur}>
          <View role="tablist" style={styles.tabs}>
            {state.routes.map((route, index) => (
              <Tab
                key={route.key}
                options={descriptors[route.key].options}
                isFocused={index === state.index}
                onPress={() => navigation.navigate(route.name)}
              />
            ))}
          </View>
          {width > 0 && <Animated.View style={[styles.line, slide]} />}
        </BlurView>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow, size, space }) => ({
  holder: {
    position: 'absolute',
    left: 0,
    width: '100%',
    alignItems: 'center',
    paddingHorizontal: space.lg + space.xs,
    pointerEvents: 'box-none',
  },
  besideMap: { width: SIDE_COLUMN_WIDTH },
  pill: { width: '100%', maxWidth: SIDE_COLUMN_WIDTH, borderRadius: radius.tabBar, ...shadow.raised },
  blur: { borderRadius: radius.tabBar, overflow: 'hidden' },
  tabs: { height: size.tabBar, flexDirection: 'row', backgroundColor: colors.glass },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: -space.xxs, left: space.lg },
  line: {
    position: 'absolute',
    width: LINE_WIDTH,
    height: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
