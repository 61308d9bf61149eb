import { useTranslation } from 'react-i18next';
import { PAYMENT_OPTIONS } from '../../../rules/cafes.js';
import { ChoiceField } from '../forms/ChoiceField';
import { TextField } from '../forms/TextField';
import { HoursField } from './HoursField';
import { PhotoField } from './PhotoField';

/** What an owner gives on applying and may change later. `prefix` leads each field's name in the form. */
export function CafeFields({ form, prefix = '', onUploading }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        form={form}
        name={`${prefix}phone`}
        label={t('cafeForm.phone')}
        placeholder={t('form.example', { text: '0216 345 00 00' })}
        inputMode="tel"
        autoComplete="tel"
      />
      <ChoiceField
        form={form}
        name={`${prefix}paymentOptions`}
        label={t('cafeForm.payments')}
        options={PAYMENT_OPTIONS}
        labelOf={(option) => t(`payments.${option}`)}
      />
      <HoursField form={form} name={`${prefix}hours`} />
      <PhotoField form={form} name={`${prefix}photoUrl`} onUploading={onUploading} />
    </>
  );
}
