import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { moneyText } from '../../config/format';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { themedStyles } from '../themes/theme';
import { Wrap } from '../Wrap';

const BENEFITS = { map: 'map-marker-radius-outline', followers: 'bell-outline', reports: 'chart-bar' };

/** What the plan costs, and what it gives. */
export function PriceCard({ plan }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View accessible style={styles.top}>
        <Text variant="heading" color="onPrimary">
          {t('plan.name')}
        </Text>
        <Wrap style={styles.price}>
          <Text variant="display" color="onPrimary">
            {moneyText(plan.price)}
          </Text>
          <Text color="onPrimary">{t('plan.period', { count: plan.days })}</Text>
        </Wrap>
      </View>
      {Object.entries(BENEFITS).map(([name, icon]) => (
        <View key={name} style={styles.benefit}>
          <Icon name={icon} color="onPrimary" />
          <Text variant="small" color="onPrimary" style={styles.words}>
            {t(`plan.benefits.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.panel, backgroundColor: colors.brand },
  top: { paddingBottom: space.sm, borderBottomWidth: 1, borderColor: colors.onPrimary },
  price: { alignItems: 'baseline', rowGap: 0 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
}));
