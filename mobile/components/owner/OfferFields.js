import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CATEGORIES, OFFER_TYPES } from '../../../rules/offers.js';
import { MAX_GIFT_LENGTH, MAX_TITLE_LENGTH } from '../../../rules/schemas/offer.js';
import { ChoiceField } from '../forms/ChoiceField';
import { DateTimeField } from '../forms/DateTimeField';
import { SideBySide } from '../SideBySide';
import { TextField } from '../forms/TextField';
import { CATEGORY_ICONS } from '../offers/categoryIcons';

const TYPE_ICONS = { discount: 'sale', gift: 'gift-outline' };
const TERMS = ['originalPrice', 'dealPrice', 'giftText'];

export function OfferFields({ form }) {
  const { t } = useTranslation();
  const isGift = useWatch({ control: form.control, name: 'type' }) === 'gift';
  const field = (name) => ({ form, name, label: t(`editor.${name}`) });
  return (
    <>
      <TextField
        {...field('title')}
        limit={MAX_TITLE_LENGTH}
        placeholder={t('form.example', { text: t('editor.titleExample') })}
      />
      <ChoiceField
        {...field('category')}
        options={CATEGORIES}
        icons={CATEGORY_ICONS}
        labelOf={(category) => t(`categories.${category}`)}
      />
      <ChoiceField
        {...field('type')}
        options={OFFER_TYPES}
        icons={TYPE_ICONS}
        labelOf={(type) => t(`editor.types.${type}`)}
        alsoChecks={TERMS}
      />
      <SideBySide>
        <TextField
          {...field('originalPrice')}
          inputMode="decimal"
          hint={isGift && t('editor.optional')}
          alsoChecks={TERMS}
        />
        {!isGift && <TextField {...field('dealPrice')} inputMode="decimal" />}
      </SideBySide>
      {isGift && (
        <TextField
          {...field('giftText')}
          limit={MAX_GIFT_LENGTH}
          placeholder={t('form.example', { text: t('editor.giftExample') })}
        />
      )}
      <SideBySide>
        <TextField {...field('totalUses')} inputMode="numeric" />
        <TextField {...field('perUserLimit')} inputMode="numeric" />
      </SideBySide>
      <DateTimeField {...field('startsAt')} alsoChecks="endsAt" />
      <DateTimeField {...field('endsAt')} hint={t('editor.turkeyTime')} />
    </>
  );
}
