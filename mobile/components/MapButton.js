import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { goToMap } from '../navigation/goToMap';
import { Button } from './Button';

/** The way on from a page that has nothing more to do. */
export function MapButton(button) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="map-outline"
      label={t('common.findDeals')}
      onPress={() => goToMap(navigation)}
      {...button}
    />
  );
}
