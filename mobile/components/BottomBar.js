import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pageColumn } from '../navigation/layout';
import { themedStyles, useTheme } from './themes/theme';

/** Holds a screen's main actions under its scrolling content, clear of the home bar. */
export function BottomBar({ children }) {
  const styles = useStyles();
  const { space } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, space.lg) }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  bar: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.surface,
  },
  content: { ...pageColumn(size), gap: space.sm, paddingHorizontal: space.lg },
}));
