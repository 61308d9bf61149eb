import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../../../rules/search.js';
import { Icon } from '../../Icon';
import { RoundButton } from '../../RoundButton';
import { themedStyles, useTheme } from '../../themes/theme';

export function SearchBox({ text, isOpen, onClose, onClear, ...input }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.box}>
      {isOpen ? (
        <RoundButton flat icon="arrow-left" label={t('search.close')} onPress={onClose} />
      ) : (
        <View style={styles.glass}>
          <Icon name="magnify" color="muted" />
        </View>
      )}
      <TextInput
        role="searchbox"
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.muted}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
        {...input}
      />
      {text !== '' && (
        <RoundButton flat icon="close" color="muted" label={t('search.clear')} onPress={onClear} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, inputType, radius, shadow, size }) => ({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.surface,
    ...shadow.soft,
  },
  glass: { width: size.touch, alignItems: 'center' },
  // The caret and the back arrow show the focus.
  input: {
    ...inputType,
    flex: 1,
    minWidth: 0,
    height: size.touch,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
