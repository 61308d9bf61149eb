import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { themedStyles } from '../themes/theme';
import { Touchable } from '../Touchable';

/** The café's name, leading to its page. Other props style the name. */
export function CafeLink({ cafe, ...look }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('offer.cafePage', { cafe: cafe.name })}
      onPress={() => navigation.navigate('Cafe', { id: cafe.id })}
      style={styles.link}
    >
      <Text color="muted" {...look} style={styles.name}>
        {cafe.name}
      </Text>
      <Icon name="chevron-right" size={20} color="muted" />
    </Touchable>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  // The margin takes back the padding, which only enlarges the touch target.
  link: {
    minHeight: size.touch,
    maxWidth: '100%',
    marginVertical: -space.sm,
    paddingVertical: space.sm + space.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
  },
  name: { flexShrink: 1 },
}));
