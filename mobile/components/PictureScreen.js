import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pageColumn } from '../navigation/layout';
import { BackButton } from './BackButton';
import { BottomBar } from './BottomBar';
import { HeaderTitle } from './HeaderTitle';
import { themedStyles } from './themes/theme';

const PICTURE_HEIGHT = 220;
/** Scrolled this far, the panel's words reach the buttons. */
const COVERED_FROM = 130;

/**
 * A wide picture under an overlapping panel, with round buttons above and a bar below.
 * Once the picture has scrolled away, the buttons stand on a header with the `title`.
 */
export function PictureScreen({ title, picture, actions, footer, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [isCovered, setIsCovered] = useState(false);
  return (
    <View style={styles.screen}>
      <View testID="picture-header" style={[styles.header, isCovered && styles.solid, { paddingTop: top }]}>
        <View style={[styles.page, styles.buttons]}>
          <BackButton />
          {isCovered && (
            <HeaderTitle aria-hidden numberOfLines={1}>
              {title}
            </HeaderTitle>
          )}
          <View style={styles.actions}>{actions}</View>
        </View>
      </View>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsCovered(nativeEvent.contentOffset.y > COVERED_FROM)}
        contentContainerStyle={styles.page}
      >
        <View style={{ height: PICTURE_HEIGHT + top }}>{picture}</View>
        <View style={styles.panel}>{children}</View>
      </ScrollView>
      <BottomBar>{footer}</BottomBar>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  page: pageColumn(size),
  header: { position: 'absolute', zIndex: 1, width: '100%', pointerEvents: 'box-none' },
  solid: {
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', gap: space.sm },
  panel: {
    marginTop: -radius.panel,
    gap: space.md,
    padding: space.lg,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.background,
  },
}));
