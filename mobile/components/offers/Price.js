import { moneyText } from '../../config/format';
import { Text } from '../Text';
import { Wrap } from '../Wrap';

const STRUCK = { textDecorationLine: 'line-through' };
const TIGHT = { rowGap: 0 };

/** The deal price beside the struck old one, or the gift. `terms` is an offer, or a code's copy of one. */
export function Price({ terms, isLarge = false, children }) {
  const isGift = terms.type === 'gift';
  const largeVariant = isGift ? 'title' : 'display';
  return (
    <Wrap style={TIGHT}>
      <Text variant={isLarge ? largeVariant : 'body'} weight="bold" color="accent" style={{ flexShrink: 1 }}>
        {isGift ? terms.giftText : moneyText(terms.dealPrice)}
      </Text>
      {!isGift && (
        <Text variant={isLarge ? 'body' : 'caption'} color="muted" style={STRUCK}>
          {moneyText(terms.originalPrice)}
        </Text>
      )}
      {children}
    </Wrap>
  );
}
