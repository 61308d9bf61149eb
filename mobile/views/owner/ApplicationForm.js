import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { applicationSchema } from '../../../rules/schemas/application.js';
import { MAX_NAME_LENGTH } from '../../../rules/schemas/cafe.js';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useCheckedForm } from '../../components/forms/useCheckedForm';
import { Notice } from '../../components/Notice';
import { CafeFields } from '../../components/owner/CafeFields';
import { phoneText } from '../../components/owner/phoneText';
import { PlaceFields } from '../../components/owner/PlaceFields';
import { Text } from '../../components/Text';
import { useApplyMutation } from '../../redux/api/applications';

const BLANK = {
  taxNumber: '',
  cafeDraft: {
    name: '',
    address: '',
    lat: null,
    lon: null,
    phone: '',
    paymentOptions: [],
    hours: null,
    photoUrl: null,
  },
};

const filledFrom = ({ taxNumber, cafeDraft }) => ({
  taxNumber,
  cafeDraft: { ...cafeDraft, phone: phoneText(cafeDraft.phone) },
});

/** After a `rejected` application, it shows the reason and starts from what was sent. */
export function ApplicationForm({ rejected }) {
  const { t } = useTranslation();
  const form = useCheckedForm(applicationSchema, rejected ? filledFrom(rejected) : BLANK);
  const [apply] = useApplyMutation();
  const [isUploading, setIsUploading] = useState(false);
  const send = form.submit((application) => apply(application).unwrap());
  return (
    <FormScreen
      title={t('application.title')}
      form={form}
      actions={
        <Button
          label={t(rejected ? 'application.applyAgain' : 'application.send')}
          busy={form.isSubmitting}
          disabled={isUploading}
          onPress={send}
        />
      }
    >
      {rejected ? (
        <Notice
          tone="danger"
          icon="close-circle-outline"
          message={t('application.rejected', { reason: rejected.rejectReason })}
        />
      ) : (
        <Text color="muted">{t('application.intro')}</Text>
      )}
      <TextField
        form={form}
        name="cafeDraft.name"
        limit={MAX_NAME_LENGTH}
        label={t('application.name')}
        autoCapitalize="words"
      />
      <PlaceFields form={form} />
      <TextField
        form={form}
        name="taxNumber"
        label={t('application.taxNumber')}
        hint={t('application.taxNumberHint')}
        inputMode="numeric"
      />
      <CafeFields form={form} prefix="cafeDraft." onUploading={setIsUploading} />
    </FormScreen>
  );
}
