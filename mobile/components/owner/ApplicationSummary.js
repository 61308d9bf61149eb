import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CafeDetails } from '../cafes/CafeDetails';
import { IconRow } from '../IconRow';
import { Text } from '../Text';
import { CafePhoto } from './CafePhoto';
import { phoneText } from './phoneText';
import { closeUpOf, PinMap } from './PinMap';

/** All that an applicant sent. Children are further rows. */
export function ApplicationSummary({ application: { cafeDraft, taxNumber }, children }) {
  const { t } = useTranslation();
  return (
    <>
      <Text role="heading" aria-level={2} variant="title">
        {cafeDraft.name}
      </Text>
      {cafeDraft.photoUrl && <CafePhoto photoUrl={cafeDraft.photoUrl} />}
      <View>
        {children}
        <IconRow icon="file-document-outline" label={taxNumber} detail={t('application.taxNumber')} />
        <IconRow icon="phone-outline" label={phoneText(cafeDraft.phone)} />
        <CafeDetails showsWeek cafe={cafeDraft} />
      </View>
      <PinMap pin={cafeDraft} initialCamera={closeUpOf(cafeDraft)} />
    </>
  );
}
