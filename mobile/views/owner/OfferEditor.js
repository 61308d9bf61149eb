import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { blankOffer, nextRunOf, offerFormSchema, toOfferForm } from '../../../rules/schemas/offerForm.js';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/forms/FormScreen';
import { SideBySide } from '../../components/SideBySide';
import { useCheckedForm } from '../../components/forms/useCheckedForm';
import { Notice } from '../../components/Notice';
import { OfferFields } from '../../components/owner/OfferFields';
import { PublishDialog } from '../../components/owner/PublishDialog';
import { ownsCafe, withAccount } from '../../components/owner/withAccount';
import { PendingScreen } from '../../components/PendingScreen';
import { showMessage } from '../../components/Toasts';
import { usePanelOffersQuery, useSaveOfferMutation, useStepOfferMutation } from '../../redux/api/panel';
import { selectNow } from '../../redux/slices/clock.slice';

/** Edits `offer`, or makes a new one: blank, or the next run of `original`. */
function OfferForm({ title, offer, original, navigation }) {
  const { t, i18n } = useTranslation();
  const store = useStore();
  const now = () => selectNow(store.getState());
  const [startValues] = useState(() =>
    toOfferForm(offer ?? (original ? nextRunOf(original, now()) : blankOffer(now())), i18n.language),
  );
  const form = useCheckedForm(offerFormSchema(now), startValues);
  const [saveOffer] = useSaveOfferMutation();
  const [stepOffer] = useStepOfferMutation();
  // Whichever reply is lost, trying again makes no second offer: `draftId` covers the first save, and `id` the rest.
  const [draftId] = useState(() => nanoid());
  const [id, setId] = useState(offer?.id);
  const [toConfirm, setToConfirm] = useState(null);
  const isPublished = Boolean(offer) && offer.status !== 'draft';

  const saveAndLeave = (publishes) =>
    form.submit(async (values) => {
      setToConfirm(null);
      const saved = await saveOffer({ ...values, id, draftId }).unwrap();
      setId(saved.id);
      if (publishes) await stepOffer({ id: saved.id, step: 'publish' }).unwrap();
      showMessage(t(publishes ? 'editor.published' : 'form.saved'));
      navigation.popTo('Business');
    });

  const confirmLabel = t(isPublished ? 'form.save' : 'panel.actions.publish');
  const actions = (
    <SideBySide>
      {!isPublished && (
        <Button
          kind="secondary"
          label={t('editor.saveDraft')}
          disabled={form.isSubmitting}
          onPress={saveAndLeave(false)}
        />
      )}
      <Button label={confirmLabel} busy={form.isSubmitting} onPress={form.submit(setToConfirm)} />
    </SideBySide>
  );
  return (
    <FormScreen title={title} form={form} actions={actions}>
      {isPublished && <Notice tone="neutral" message={t('editor.codesKeepTerms')} />}
      <OfferFields form={form} />
      {toConfirm && (
        <PublishDialog
          offer={toConfirm}
          title={t(isPublished ? 'editor.saveTitle' : 'panel.publishTitle')}
          confirmLabel={confirmLabel}
          onConfirm={saveAndLeave(!isPublished)}
          onClose={() => setToConfirm(null)}
        />
      )}
    </FormScreen>
  );
}

/** Its params are the `id` of an offer to edit, or `copyOf` one to run again, or neither. */
function OfferLoader({ route, navigation }) {
  const { t } = useTranslation();
  const { id, copyOf } = route.params ?? {};
  const { data: offers, error, refetch } = usePanelOffersQuery();
  const [offer, original] = [id, copyOf].map((wanted) => offers?.find((other) => other.id === wanted));
  const title = t(id ? 'editor.editOffer' : 'editor.newOffer');
  // A blank form waits too: the reply corrects the clock that its dates start from.
  if (!offers || (id && !offer) || (copyOf && !original)) {
    return <PendingScreen title={title} error={offers ? { key: 'not_found' } : error} onRetry={refetch} />;
  }
  return <OfferForm title={title} offer={offer} original={original} navigation={navigation} />;
}

export const OfferEditor = withAccount(OfferLoader, { titleKey: 'panel.title', isAllowed: ownsCafe });
