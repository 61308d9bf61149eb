import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { FailedState } from '../EmptyState';
import { IconRow } from '../IconRow';
import { Skeleton } from '../Skeleton';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { useTextScale } from '../themes/textScale';
import { useTheme } from '../themes/theme';
import { Wrap } from '../Wrap';
import { selectCodeText, STATUS_LOOKS } from './codeText';

/** From this text scale on, the status goes beneath the words. */
const LARGE_TEXT_FROM = 1.3;

export function CodeRow({ code }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { status, label, when } = useSelector((state) => selectCodeText(state, code), shallowEqual);
  const isOpen = status === 'open';
  const hasLargeText = useTextScale() > LARGE_TEXT_FROM;
  const tag = <Tag tone={STATUS_LOOKS[status].tone} label={label} />;
  return (
    <IconRow
      icon={STATUS_LOOKS[status].icon}
      color={isOpen ? 'text' : 'muted'}
      label={code.title}
      detail={`${code.cafe.name} · ${isOpen ? t('code.until', { when }) : when}`}
      trailing={!hasLargeText && tag}
      onPress={() => navigate('Code', { id: code.id })}
    >
      {hasLargeText && <Wrap>{tag}</Wrap>}
    </IconRow>
  );
}

/** In place of an empty list. Takes what `useCodes` gives. */
export function NoCodes({ isWhole, error, refetch }) {
  const { t } = useTranslation();
  const { size } = useTheme();
  if (isWhole) return <Text color="muted">{t('code.none')}</Text>;
  return error ? <FailedState error={error} onRetry={refetch} /> : <Skeleton height={size.button} />;
}
