import { Platform, StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';
import { TYPE_FACTOR } from './textScale';

// A browser shows text before the font has arrived.
const family = (name) => (Platform.OS === 'web' ? `${name}, sans-serif` : name);

const fonts = {
  regular: family('KanitRegular'),
  medium: family('KanitMedium'),
  bold: family('KanitSemiBold'),
};

const textStyle = (fontSize, lineHeight, fontFamily) => ({ fontSize, lineHeight, fontFamily });

const tokens = {
  fonts,
  type: {
    caption: textStyle(12, 17, fonts.regular),
    small: textStyle(14, 20, fonts.regular),
    body: textStyle(16, 22, fonts.regular),
    heading: textStyle(18, 24, fonts.bold),
    title: textStyle(24, 31, fonts.bold),
    display: textStyle(32, 40, fonts.bold),
  },
  // No line height: it would push the caret off centre on iOS.
  inputType: { fontFamily: fonts.regular, fontSize: 16 * TYPE_FACTOR },
  space: { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { tag: 8, card: 12, chip: 20, panel: 24, tabBar: 35, round: 999 },
  size: { touch: 44, button: 52, picture: 72, tabBar: 64, page: 560 },
};

const shadows = (...edge) => ({
  soft: { boxShadow: [...edge, '0 2px 8px rgba(0, 0, 0, 0.16)'].join(', ') },
  raised: { boxShadow: [...edge, '0 4px 18px rgba(0, 0, 0, 0.2)'].join(', ') },
});
// A shadow is lost on a dark ground, so a hairline shows what floats.
const DARK_EDGE = '0 0 0 1px rgba(255, 255, 255, 0.12)';

const LIGHT = { ...tokens, isDark: false, colors: lightColors, shadow: shadows() };
const DARK = { ...tokens, isDark: true, colors: darkColors, shadow: shadows(DARK_EDGE) };

export const useTheme = () => (useColorScheme() === 'dark' ? DARK : LIGHT);

/** Turns `(theme) => styles` into a hook that gives the styles for the current theme. */
export function themedStyles(describe) {
  const light = StyleSheet.create(describe(LIGHT));
  const dark = StyleSheet.create(describe(DARK));
  return function useStyles() {
    return useTheme().isDark ? dark : light;
  };
}
