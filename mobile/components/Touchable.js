import { Pressable } from 'react-native';

const PRESSED = { opacity: 0.65 };
const DISABLED = { opacity: 0.45 };

/** Anything that can be tapped. It dims under a finger. */
export function Touchable({ style, disabled, role = 'button', ...rest }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && PRESSED, disabled && DISABLED]}
      {...rest}
    />
  );
}
