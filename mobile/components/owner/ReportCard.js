import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../Button';
import { Text } from '../Text';
import { themedStyles } from '../themes/theme';
import { Wrap } from '../Wrap';
import { Card } from './Card';
import { DailyChart } from './DailyChart';
import { RunDates } from './OfferTerms';

const percentOf = (share) => Math.round(share * 100);

export function ReportCard({ report, onShowDays }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { claimed, redeemed, expired, redemptionRate } = report;
  const hasRecentCodes = report.daily.some((day) => day.claimed + day.redeemed > 0);
  const figures = {
    claimed,
    redeemed,
    expired,
    rate: t('reports.percent', { percent: percentOf(redemptionRate) }),
  };
  return (
    <Card role="group" aria-label={report.title} style={hasRecentCodes && styles.overButton}>
      <View>
        <Text weight="bold">{report.title}</Text>
        <RunDates offer={report} />
      </View>
      <Wrap style={styles.figures}>
        {Object.entries(figures).map(([name, figure]) => (
          <View key={name} accessible testID={`figure-${name}`} style={styles.figure}>
            <Text variant="heading">{figure}</Text>
            <Text variant="caption" color="muted">
              {t(`reports.${name}`)}
            </Text>
          </View>
        ))}
      </Wrap>
      {hasRecentCodes ? (
        <>
          <DailyChart daily={report.daily} />
          <Button kind="plain" label={t('reports.dayByDay')} onPress={() => onShowDays(report)} />
        </>
      ) : (
        <Text variant="small" color="muted">
          {t('reports.quiet')}
        </Text>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  overButton: { paddingBottom: 0 },
  figures: { alignItems: 'stretch' },
  figure: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
}));
