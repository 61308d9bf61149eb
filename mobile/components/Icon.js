import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from './themes/theme';

/** Always decoration: what holds it says what it means. `color` is a theme colour's name, or a colour. */
export function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color] ?? color} />;
}
