import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTheme } from './themes/theme';

const SHIMMER_MS = 750;

/** A shimmering block in the shape of what is coming. Reanimated stills it under reduced motion. */
export function Skeleton({ width = '100%', height = 14 }) {
  const { colors, radius } = useTheme();
  const opacity = useSharedValue(0.45);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: SHIMMER_MS }), -1, true));
  }, [opacity]);
  const shimmer = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius.card, backgroundColor: colors.fill }, shimmer]}
    />
  );
}
