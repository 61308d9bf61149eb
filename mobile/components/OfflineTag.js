import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ageText } from '../config/format';
import { MAX_HEADER_SCALE } from '../navigation/layout';
import { selectNow } from '../redux/slices/clock.slice';
import { selectIsOffline } from '../redux/slices/server.slice';
import { Tag } from './Tag';

/** Shows while the server cannot be reached. `since` is when what is on screen was true. */
export function OfflineTag({ since, ...tag }) {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const age = useSelector((state) => since && ageText(since, selectNow(state)));
  if (!isOffline) return null;
  return (
    <Tag
      tone="brand"
      icon="cloud-off-outline"
      maxScale={MAX_HEADER_SCALE}
      label={age ? `${t('common.offline')} · ${age}` : t('common.offline')}
      {...tag}
    />
  );
}
