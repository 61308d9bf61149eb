import { useTranslation } from 'react-i18next';
import { Text } from '../Text';
import { themedStyles } from '../themes/theme';
import { Verdict } from '../Verdict';
import { STATUS_LOOKS } from './codeText';

const VEIL_HEIGHT = 220;

/** A veil in the QR's place, once the code is of no more use. */
export function ClosedCode({ value, status, label, when }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Verdict
        {...STATUS_LOOKS[status]}
        title={label}
        detail={t(`code.${status}`, { when })}
        style={styles.veil}
      />
      <Text variant="title" color="muted" centred maxScale={1.25} style={styles.value}>
        {value}
      </Text>
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  veil: { minHeight: VEIL_HEIGHT },
  value: { letterSpacing: space.xs, textDecorationLine: 'line-through' },
}));
