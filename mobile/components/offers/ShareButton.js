import { useTranslation } from 'react-i18next';
import { shareOffer } from '../../services/share';
import { RoundButton } from '../RoundButton';
import { showMessage } from '../Toasts';

export function ShareButton({ offer, cafe }) {
  const { t } = useTranslation();
  const share = async () => {
    const outcome = await shareOffer(offer.id, t('offer.shareText', { title: offer.title, cafe: cafe.name }));
    if (outcome === 'copied') showMessage(t('offer.linkCopied'));
  };
  return <RoundButton icon="share-variant" label={t('offer.share')} onPress={share} />;
}
