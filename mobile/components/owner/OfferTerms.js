import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { discountPercent } from '../../../rules/money.js';
import { dateTimeText, percentOffText } from '../../config/format';
import { selectNow } from '../../redux/slices/clock.slice';
import { Price } from '../offers/Price';
import { Tag } from '../Tag';
import { Text } from '../Text';

/** The price with its percentage off, or the gift. */
export function Deal({ terms, isLarge }) {
  const { t } = useTranslation();
  const label = terms.type === 'gift' ? t('offer.gift') : percentOffText(discountPercent(terms));
  return (
    <Price terms={terms} isLarge={isLarge}>
      <Tag label={label} />
    </Price>
  );
}

export function RunDates({ offer: { startsAt, endsAt } }) {
  const text = useSelector((state) =>
    [startsAt, endsAt].map((time) => dateTimeText(time, selectNow(state))).join(' – '),
  );
  return (
    <Text variant="caption" color="muted">
      {text}
    </Text>
  );
}
