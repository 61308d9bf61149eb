import { useTranslation } from 'react-i18next';
import { useGoBack } from '../navigation/useGoBack';
import { RoundButton } from './RoundButton';

export function BackButton() {
  const { t } = useTranslation();
  return <RoundButton icon="arrow-left" label={t('common.back')} onPress={useGoBack()} />;
}
