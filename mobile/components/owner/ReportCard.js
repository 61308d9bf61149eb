import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { dateText } from '../../config/format';
import { selectNow } from '../../redux/slices/clock.slice';
import { Button } from '../Button';
import { Dialog } from '../modals/Dialog';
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
  const figures = {
    claimed,
    redeemed,
    expired,
    rate: t('reports.percent', { percent: percentOf(redemptionRate) }),
  };
  return (
    <Card role="group" aria-label={report.title} style={styles.card}>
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
      <DailyChart daily={report.daily} />
      <Button kind="plain" label={t('reports.dayByDay')} onPress={() => onShowDays(report)} />
    </Card>
  );
}

/** The chart's figures as text, the latest day first. */
export function DaysDialog({ report, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useSelector(selectNow);
  return (
    <Dialog
      title={report.title}
      onClose={onClose}
      footer={<Button kind="secondary" label={t('reports.done')} onPress={onClose} />}
    >
      <View role="list" tabIndex={0} style={styles.days}>
        {[...report.daily].reverse().map(({ date, claimed, redeemed }) => (
          <Wrap key={date} accessible role="listitem" style={styles.day}>
            <Text variant="small" weight="medium">
              {dateText(date, now)}
            </Text>
            <Text variant="small" color={claimed + redeemed > 0 ? 'text' : 'muted'}>
              {t('reports.day', { claimed, redeemed })}
            </Text>
          </Wrap>
        ))}
      </View>
    </Dialog>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  card: { paddingBottom: 0 },
  figures: { alignItems: 'stretch' },
  figure: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  days: { gap: space.sm },
  day: { justifyContent: 'space-between', rowGap: 0 },
}));
