import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PHOTO_BYTES } from '../../../rules/photos.js';
import { errorText } from '../../config/errorText';
import { useUploadPhotoMutation } from '../../redux/api/photos';
import { pickPhoto } from '../../services/photoPicker';
import { Button } from '../Button';
import { FieldGroup } from '../forms/FieldGroup';
import { problemText } from '../forms/problemText';
import { SideBySide } from '../SideBySide';
import { useFormField } from '../forms/useCheckedForm';
import { CafePhoto } from './CafePhoto';

/** Uploads a photo as soon as it is chosen. The form waits for it through `onUploading(isUploading)`. */
export function PhotoField({ form, name, onUploading }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField(form, name);
  const [uploadPhoto, { isLoading }] = useUploadPhotoMutation();
  const [problem, setProblem] = useState(null);

  async function upload(asset) {
    if (asset.fileSize > MAX_PHOTO_BYTES) return setProblem(t('refusals.photo_too_large'));
    onUploading(true);
    const { data: photoUrl, error: refusal } = await uploadPhoto(asset);
    onUploading(false);
    if (refusal) return setProblem(problemText(refusal.fields?.photo) ?? errorText(refusal));
    return onChange(photoUrl);
  }

  async function choose() {
    setProblem(null);
    // The picker itself refuses a file that is no picture.
    const asset = await pickPhoto().catch(() => setProblem(t('problems.notAnImage')));
    if (asset) await upload(asset);
  }

  return (
    <FieldGroup label={t('cafeForm.photo')} hint={t('cafeForm.photoHint')} error={problem ?? error}>
      {value && <CafePhoto photoUrl={value} />}
      <SideBySide>
        <Button
          kind="secondary"
          icon="image-outline"
          label={t(value ? 'cafeForm.changePhoto' : 'cafeForm.choosePhoto')}
          busy={isLoading}
          onPress={choose}
        />
        {value && <Button kind="plain" label={t('cafeForm.removePhoto')} onPress={() => onChange(null)} />}
      </SideBySide>
    </FieldGroup>
  );
}
