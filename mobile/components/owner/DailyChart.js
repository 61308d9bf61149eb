import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { useSelector } from 'react-redux';
import { dateText } from '../../config/format';
import { selectNow } from '../../redux/slices/clock.slice';
import { Text } from '../Text';
import { themedStyles, useTheme } from '../themes/theme';
import { Wrap } from '../Wrap';

const HEIGHT = 88;
const DAY_WIDTH = 10;
const BAR_WIDTH = 8;
/** A day at zero still shows as a mark on the base line. */
const BASE = 2;

/** Redeemed is drawn over claimed, of which it is nearly always a part. */
const SERIES = { claimed: 'muted', redeemed: 'primary' };

function Bars({ daily, peak }) {
  const { colors } = useTheme();
  const bar = (height, color) => ({ y: HEIGHT - height, height, width: BAR_WIDTH, fill: colors[color] });
  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${daily.length * DAY_WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      {daily.map((day, index) => (
        <G key={day.date} testID="chart-day" transform={`translate(${index * DAY_WIDTH + 1})`}>
          <Rect {...bar(BASE, 'handle')} />
          {Object.entries(SERIES).map(
            ([figure, color]) =>
              day[figure] > 0 && (
                <Rect key={figure} {...bar(BASE + ((HEIGHT - BASE) * day[figure]) / peak, color)} />
              ),
          )}
        </G>
      ))}
    </Svg>
  );
}

function Caption({ children }) {
  return (
    <Text variant="caption" color="muted">
      {children}
    </Text>
  );
}

export function DailyChart({ daily }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const firstDate = useSelector((state) => dateText(daily[0].date, selectNow(state)));
  const total = (figure) => daily.reduce((sum, day) => sum + day[figure], 0);
  const peak = Math.max(...daily.flatMap(({ claimed, redeemed }) => [claimed, redeemed]));
  const summary = t('reports.summary', { claimed: total('claimed'), redeemed: total('redeemed'), peak });
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <Wrap style={styles.ends}>
        <Caption>{t('reports.peak', { peak })}</Caption>
        <Wrap>
          {Object.entries(SERIES).map(([figure, color]) => (
            <View key={figure} style={styles.key}>
              <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
              <Caption>{t(`reports.${figure}`)}</Caption>
            </View>
          ))}
        </Wrap>
      </Wrap>
      <Bars daily={daily} peak={peak} />
      <Wrap style={styles.ends}>
        <Caption>{firstDate}</Caption>
        <Caption>{t('reports.today')}</Caption>
      </Wrap>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  chart: { gap: space.xs },
  ends: { justifyContent: 'space-between', rowGap: 0 },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: space.sm, height: space.sm },
}));
