import { useTheme } from '../themes/theme';

// The browser's twin of Picker.js. While a value is half typed, it is ''.

export function Picker({ mode, label, value, onChange }) {
  const { colors, inputType, isDark, radius, size, space } = useTheme();
  const style = {
    ...inputType,
    boxSizing: 'border-box',
    width: '100%',
    minHeight: size.button,
    padding: `0 ${space.md}px`,
    border: 'none',
    borderRadius: radius.panel,
    backgroundColor: colors.fill,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
  };
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      style={style}
    />
  );
}
