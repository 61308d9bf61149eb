import { useTranslation } from 'react-i18next';
import { moneyText } from '../../config/format';
import { Tag } from '../Tag';

export function SavingTag({ offer }) {
  const { t } = useTranslation();
  if (offer.type === 'gift') return <Tag tone="success" icon="gift-outline" label={t('offer.gift')} />;
  return (
    <Tag
      tone="success"
      label={t('offer.save', { amount: moneyText(offer.originalPrice - offer.dealPrice) })}
    />
  );
}
