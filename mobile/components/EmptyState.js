import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorText } from '../config/errorText';
import { Button } from './Button';
import { Icon } from './Icon';
import { MapButton } from './MapButton';
import { Text } from './Text';
import { themedStyles, useTheme } from './themes/theme';

const DISC_SIZE = 88;
const ACTIONS_WIDTH = 200;

/** Says why there is nothing here. Children are the things to do next. */
export function EmptyState({ icon, message, detail, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.empty}>
      {icon && (
        <View style={styles.disc}>
          <Icon name={icon} size={DISC_SIZE / 2} color={colors.category.coffee.icon} />
        </View>
      )}
      <View style={styles.words}>
        <Text role="status" variant={icon ? 'heading' : 'body'} weight="medium" centred>
          {message}
        </Text>
        {detail && (
          <Text variant="small" color="muted" centred>
            {detail}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** A request's failure in place of its content. */
export function FailedState({ error, onRetry }) {
  const { t } = useTranslation();
  if (error.key === 'not_found') {
    return (
      <EmptyState
        icon="map-marker-question-outline"
        message={errorText(error)}
        detail={t('common.notFoundDetail')}
      >
        <MapButton />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={error.isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
      message={errorText(error)}
    >
      <Button kind="secondary" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  empty: { alignItems: 'center', gap: space.md, padding: space.lg },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    marginTop: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.category.coffee.fill,
  },
  words: { alignSelf: 'stretch', gap: space.xs },
  actions: { minWidth: ACTIONS_WIDTH, maxWidth: '100%', gap: space.sm },
}));
