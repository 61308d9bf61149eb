import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pageColumn } from '../navigation/layout';
import { useTabBarClearance } from '../navigation/TabBar';
import { BackButton } from './BackButton';
import { BottomBar } from './BottomBar';
import { HeaderTitle } from './HeaderTitle';
import { themedStyles, useTheme } from './themes/theme';

/**
 * A titled page that scrolls and keeps clear of the keyboard and the system's bars.
 * `isTab` leaves room for the tab bar. With `scrolls={false}` the child is its own list.
 */
export function Screen({ title, isTab = false, hasBack = !isTab, action, footer, scrolls = true, children }) {
  const styles = useStyles();
  const { space } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const paddingBottom = isTab ? tabBarClearance : space.xl + (footer ? 0 : insets.bottom);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.page, styles.header]}>
        {hasBack && <BackButton />}
        <HeaderTitle variant={hasBack ? 'heading' : 'title'}>{title}</HeaderTitle>
        {action}
      </View>
      {scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.page, styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.page, styles.fill]}>{children}</View>
      )}
      {footer && <BottomBar>{footer}</BottomBar>}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  page: { ...pageColumn(size), paddingHorizontal: space.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  content: { gap: space.lg, paddingTop: space.xs },
  fill: { flex: 1 },
}));
