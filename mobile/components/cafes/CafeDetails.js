import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { weekdayAt, WEEKDAYS } from '../../../rules/hours.js';
import { selectNow } from '../../redux/slices/clock.slice';
import { IconRow } from '../IconRow';
import { hoursWords, selectHoursOnArrival } from '../offers/offerText';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { themedStyles } from '../themes/theme';
import { Wrap } from '../Wrap';

/** Whether the café is open, and until when. `variant` sizes the text. */
export function OpenNow({ cafe, variant }) {
  const hours = useSelector((state) => selectHoursOnArrival(state, cafe), shallowEqual);
  const [word, rest] = useSelector((state) => hoursWords(hours, selectNow(state)), shallowEqual);
  return (
    <Text variant={variant} color={word ? 'text' : 'muted'}>
      {word && (
        <Text
          variant={variant}
          weight="bold"
          color={hours.state === 'closed' ? 'danger' : 'success'}
        >{`${word} `}</Text>
      )}
      {rest}
    </Text>
  );
}

function WeekHours({ hours }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useSelector((state) => weekdayAt(selectNow(state)));
  return (
    <View style={styles.week}>
      {WEEKDAYS.map((day) => {
        const look = day === today ? { weight: 'bold' } : { color: 'muted' };
        const spans = hours[day]?.map((span) => span.join('–')) ?? [];
        return (
          <Wrap key={day} accessible style={styles.day}>
            <Text variant="small" {...look}>
              {t(`weekdays.${day}`)}
            </Text>
            <View style={styles.spans}>
              {(spans.length > 0 ? spans : [t('hours.closed')]).map((text, index) => (
                <Text key={index} variant="small" {...look}>
                  {text}
                </Text>
              ))}
            </View>
          </Wrap>
        );
      })}
    </View>
  );
}

/** Hours, address and ways to pay. */
export function CafeDetails({ cafe, showsWeek = false }) {
  const { t } = useTranslation();
  return (
    <View>
      <IconRow icon="storefront-outline">
        <OpenNow cafe={cafe} />
        {showsWeek && cafe.hours && <WeekHours hours={cafe.hours} />}
      </IconRow>
      <IconRow icon="map-marker-outline" label={cafe.address} />
      <IconRow icon="credit-card-outline">
        <Wrap>
          {cafe.paymentOptions.map((option) => (
            <Tag key={option} label={t(`payments.${option}`)} />
          ))}
        </Wrap>
      </IconRow>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  week: { marginTop: space.sm, gap: space.xxs },
  day: { justifyContent: 'space-between', alignItems: 'flex-start', rowGap: 0 },
  spans: { flexGrow: 1, alignItems: 'flex-end' },
}));
