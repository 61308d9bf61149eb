import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from './BackButton';
import { BottomBar } from './BottomBar';
import { themedStyles } from './themes/theme';

const PICTURE_HEIGHT = 220;

/** A wide picture under an overlapping panel, with round buttons above and a bar below. */
export function PictureScreen({ picture, actions, footer, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.page, styles.buttons, { top }]}>
        <BackButton />
        <View style={styles.actions}>{actions}</View>
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
        <View style={{ height: PICTURE_HEIGHT + top }}>{picture}</View>
        <View style={styles.panel}>{children}</View>
      </ScrollView>
      <BottomBar>{footer}</BottomBar>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  page: { width: '100%', maxWidth: size.page, alignSelf: 'center' },
  buttons: {
    position: 'absolute',
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: space.lg,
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
