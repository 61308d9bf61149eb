import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStepOfferMutation } from '../../redux/api/panel';
import { ConfirmDialog } from '../modals/ConfirmDialog';
import { showError } from '../Toasts';
import { PublishDialog } from './PublishDialog';

function ConfirmStep({ step, offer, onClose }) {
  const { t } = useTranslation();
  const [stepOffer, { isLoading, error }] = useStepOfferMutation();
  const onConfirm = async () => {
    const outcome = await stepOffer({ id: offer.id, step });
    if (!outcome.error) onClose();
  };
  const shared = { busy: isLoading, error, onConfirm, onClose };
  if (step === 'publish') return <PublishDialog offer={offer} {...shared} />;
  return (
    <ConfirmDialog
      kind="danger"
      title={t(`panel.${step}Title`, { title: offer.title })}
      message={t(`panel.${step}Message`)}
      confirmLabel={t(`panel.actions.${step}`)}
      {...shared}
    />
  );
}

/** Gives `onAction` for an offer's card, and the `dialog` that asks before a step that is hard to undo. */
export function useOfferActions() {
  const navigation = useNavigation();
  const [stepOffer] = useStepOfferMutation();
  const [asked, setAsked] = useState(null);

  function onAction(action, offer) {
    const { id } = offer;
    const takeStep = (step) => stepOffer({ id, step }).unwrap().catch(showError);
    if (action === 'edit') navigation.navigate('OfferEditor', { id });
    else if (action === 'runAgain') navigation.navigate('OfferEditor', { copyOf: id });
    else if (action === 'pause') takeStep('pause');
    else if (action === 'resume') takeStep('publish');
    else setAsked({ step: action, offer });
  }
  return { onAction, dialog: asked && <ConfirmStep {...asked} onClose={() => setAsked(null)} /> };
}
