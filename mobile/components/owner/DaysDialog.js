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

/** A report chart's figures as text, the latest day first. */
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

const useStyles = themedStyles(({ space }) => ({
  days: { gap: space.sm },
  day: { justifyContent: 'space-between', rowGap: 0 },
}));
