import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorText } from '../config/errorText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { themedStyles } from './themes/theme';

/** Says why there is nothing here. Children are the things to do next. */
export function EmptyState({ icon, message, detail, children }) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      {icon && <Icon name={icon} size={44} color="muted" />}
      <Text role="status" weight="medium" centred>
        {message}
      </Text>
      {detail && (
        <Text variant="small" color="muted" centred>
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

/** A request's failure in place of its content. */
export function FailedState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={error.isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
      message={errorText(error)}
    >
      {error.key !== 'not_found' && <Button kind="secondary" label={t('common.retry')} onPress={onRetry} />}
    </EmptyState>
  );
}

const useStyles = themedStyles(({ space }) => ({
  empty: { alignItems: 'center', gap: space.md, padding: space.lg },
}));
