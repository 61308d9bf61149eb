import { TextInput, View } from 'react-native';
import { Text } from './Text';
import { themedStyles, useTheme } from './themes/theme';

/** A labelled pill input with its hint or its error beneath. `isCode` sets its characters large and apart. */
export function Field({ label, error, hint, isCode = false, ...input }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Text variant="small" weight="medium">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        style={[styles.input, isCode && styles.code, error && styles.invalid]}
        {...input}
      />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

export function FieldNote({ error, hint }) {
  if (!error && !hint) return null;
  return (
    <Text variant="small" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
      {error || hint}
    </Text>
  );
}

const useStyles = themedStyles(({ colors, fonts, inputType, radius, size, space }) => ({
  field: { gap: space.xs },
  input: {
    ...inputType,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
    color: colors.text,
  },
  code: {
    fontFamily: fonts.medium,
    fontSize: inputType.fontSize * 1.25,
    letterSpacing: space.xs,
    textAlign: 'center',
  },
  invalid: { borderColor: colors.danger },
}));
