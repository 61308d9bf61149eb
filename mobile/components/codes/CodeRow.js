import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { useHasLargeText } from '../../navigation/layout';
import { FailedState } from '../EmptyState';
import { IconRow } from '../IconRow';
import { Skeleton } from '../Skeleton';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { useTheme } from '../themes/theme';
import { Wrap } from '../Wrap';
import { selectCodeText, STATUS_LOOKS } from './codeText';

export function CodeRow({ code }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { status, label, when } = useSelector((state) => selectCodeText(state, code), shallowEqual);
  const isOpen = status === 'open';
  const hasLargeText = useHasLargeText();
  const tag = <Tag tone={STATUS_LOOKS[status].tone} label={label} />;
  return (
    <IconRow
      icon={STATUS_LOOKS[status].icon}
      color={isOpen ? 'text' : 'muted'}
      label={code.title}
      trailing={!hasLargeText && tag}
      onPress={() => navigate('Code', { id: code.id })}
    >
      <Text variant="small" color="muted" numberOfLines={1}>
        {code.cafe.name}
      </Text>
      <Text variant="caption" color="muted">
        {isOpen ? t('code.until', { when }) : when}
      </Text>
      {hasLargeText && <Wrap>{tag}</Wrap>}
    </IconRow>
  );
}

/** In place of an empty list. Takes what `useCodes` gives. */
export function NoCodes({ isWhole, error, refetch }) {
  const { t } = useTranslation();
  const { size } = useTheme();
  if (isWhole)
    return <IconRow icon="qrcode" color="muted" label={t('code.none')} detail={t('code.noneDetail')} />;
  return error ? <FailedState error={error} onRetry={refetch} /> : <Skeleton height={size.button} />;
}
