import { View } from 'react-native';
import { FieldNote } from '../Field';
import { Text } from '../Text';
import { themedStyles } from '../themes/theme';

/** The label, and the hint or error, of a field that is not one text input. */
export function FieldGroup({ label, role = 'group', hint, error, children }) {
  return (
    <View role={role} aria-label={label} style={useStyles().group}>
      <Text variant="small" weight="medium">
        {label}
      </Text>
      {children}
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ group: { gap: space.sm } }));
