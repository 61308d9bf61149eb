import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cafeChangesSchema } from '../../../rules/schemas/cafe.js';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/forms/FormScreen';
import { useCheckedForm } from '../../components/forms/useCheckedForm';
import { IconRow } from '../../components/IconRow';
import { CafeFields } from '../../components/owner/CafeFields';
import { phoneText } from '../../components/owner/phoneText';
import { ownsCafe, withAccount } from '../../components/owner/withAccount';
import { showMessage } from '../../components/Toasts';
import { useEditCafeMutation } from '../../redux/api/panel';

function CafeForm({ me: { cafe }, navigation }) {
  const { t } = useTranslation();
  const { id, name, address, phone, paymentOptions, hours, photoUrl } = cafe;
  const form = useCheckedForm(cafeChangesSchema, {
    phone: phoneText(phone),
    paymentOptions,
    hours,
    photoUrl,
  });
  const [editCafe] = useEditCafeMutation();
  const [isUploading, setIsUploading] = useState(false);
  const save = form.submit(async (changes) => {
    await editCafe({ ...changes, id }).unwrap();
    showMessage(t('form.saved'));
    navigation.popTo('Business');
  });
  return (
    <FormScreen
      title={t('cafeForm.title')}
      form={form}
      actions={
        <Button label={t('form.save')} busy={form.isSubmitting} disabled={isUploading} onPress={save} />
      }
    >
      <IconRow icon="storefront-outline" label={name} detail={address} />
      <CafeFields form={form} onUploading={setIsUploading} />
    </FormScreen>
  );
}

export const CafeEditor = withAccount(CafeForm, { titleKey: 'cafeForm.title', isAllowed: ownsCafe });
