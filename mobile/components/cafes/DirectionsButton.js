import { useTranslation } from 'react-i18next';
import { openDirections } from '../../services/directions';
import { Button } from '../Button';
import { showMessage } from '../Toasts';

export function DirectionsButton({ cafe, ...button }) {
  const { t } = useTranslation();
  const open = () =>
    openDirections(cafe).catch(() =>
      showMessage(t('common.directionsFailed'), { icon: 'alert-circle-outline' }),
    );
  return <Button icon="directions" label={t('common.directions')} onPress={open} {...button} />;
}
