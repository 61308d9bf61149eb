import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button } from '../Button';
import { themedStyles, useTheme } from '../themes/theme';

// The picker works in the phone's own zone, so only its wall clock is read. No zone changes at these moments.
const MODES = {
  date: {
    pattern: 'YYYY-MM-DD',
    shown: 'D MMM YYYY',
    icon: 'calendar',
    toMoment: (date) => dayjs(`${date}T12:00`),
  },
  time: {
    pattern: 'HH:mm',
    shown: 'HH:mm',
    icon: 'clock-outline',
    toMoment: (time) => dayjs(`2025-01-15T${time}`),
  },
};

/** The platform's own picker. `value` is "2027-03-10" where `mode` is date, and "08:30" where it is time. */
export function Picker({ mode, label, value, onChange }) {
  const { i18n } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { pattern, shown, icon, toMoment } = MODES[mode];
  const moment = toMoment(value).locale(i18n.language);
  const picker = {
    mode,
    value: moment.toDate(),
    onValueChange: (event, picked) => onChange(dayjs(picked).format(pattern)),
  };

  if (Platform.OS === 'android') {
    return (
      <Button
        kind="secondary"
        icon={icon}
        label={moment.format(shown)}
        aria-label={`${label}, ${moment.format(shown)}`}
        onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
      />
    );
  }
  return (
    <View style={styles.holder}>
      <DateTimePicker {...picker} display="compact" accessibilityLabel={label} accentColor={colors.accent} />
    </View>
  );
}

const useStyles = themedStyles(({ size }) => ({
  holder: { minHeight: size.touch, alignItems: 'flex-start', justifyContent: 'center' },
}));
