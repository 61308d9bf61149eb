import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../modals/ConfirmDialog';
import { Text } from '../Text';
import { Deal, RunDates } from './OfferTerms';

/** Shows the terms as customers will read them, so that a slip in a price is caught first. */
export function PublishDialog({ offer, ...dialog }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog title={t('panel.publishTitle')} confirmLabel={t('panel.actions.publish')} {...dialog}>
      <Text variant="heading">{offer.title}</Text>
      <Deal isLarge terms={offer} />
      <Text>{t('panel.uses', { total: offer.totalUses, each: offer.perUserLimit })}</Text>
      <RunDates offer={offer} />
    </ConfirmDialog>
  );
}
