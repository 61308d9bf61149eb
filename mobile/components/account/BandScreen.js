import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pageColumn, useHasLargeText } from '../../navigation/layout';
import { BackButton } from '../BackButton';
import { BottomBar } from '../BottomBar';
import { HeaderTitle } from '../HeaderTitle';
import { themedStyles, useTheme } from '../themes/theme';

const BAND_HEIGHT = 200;
const BAND_CURVE = 56;

/** A card over a curved yellow band. */
export function BandScreen({ title, footer, children }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { space } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      {useIsFocused() && <StatusBar style="dark" />}
      <View style={[styles.band, { height: BAND_HEIGHT + top }]} />
      <View style={[styles.page, styles.header]}>
        <BackButton />
        <HeaderTitle color="onPrimary" centred style={styles.title}>
          {title}
        </HeaderTitle>
      </View>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.page,
          styles.content,
          hasLargeText && styles.roomy,
          { paddingBottom: space.xl + (footer ? 0 : bottom) },
        ]}
      >
        <View style={styles.card}>{children}</View>
      </ScrollView>
      {footer && <BottomBar>{footer}</BottomBar>}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors, isDark, radius, shadow, size, space }) => ({
  screen: { flex: 1, backgroundColor: isDark ? colors.background : colors.fill },
  band: {
    position: 'absolute',
    top: 0,
    width: '100%',
    borderBottomLeftRadius: BAND_CURVE,
    borderBottomRightRadius: BAND_CURVE,
    backgroundColor: colors.brand,
  },
  page: pageColumn(size),
  header: { flexDirection: 'row', alignItems: 'center', padding: space.lg },
  // The margin matches the button, so that the title is in the middle.
  title: { marginRight: size.touch, paddingHorizontal: space.xs },
  content: { paddingTop: space.md, paddingHorizontal: space.xl },
  roomy: { paddingHorizontal: space.sm },
  card: {
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
    ...shadow.soft,
  },
}));
