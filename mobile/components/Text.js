import { Text as NativeText } from 'react-native';
import { TYPE_FACTOR } from './themes/textScale';
import { useTheme } from './themes/theme';

/**
 * `variant` names a size in the theme's `type`, `weight` a font and `color` a colour.
 * It follows the user's text size up to `maxScale`.
 */
export function Text({ variant = 'body', weight, color = 'text', centred, maxScale = 2, style, ...rest }) {
  const { type, fonts, colors } = useTheme();
  const { fontSize, lineHeight, fontFamily } = type[variant];
  const factor = Math.min(TYPE_FACTOR, maxScale);
  const look = {
    fontSize: fontSize * factor,
    lineHeight: lineHeight * factor,
    fontFamily: fonts[weight] ?? fontFamily,
    color: colors[color],
    textAlign: centred ? 'center' : undefined,
  };
  return <NativeText maxFontSizeMultiplier={maxScale} style={[look, style]} {...rest} />;
}
