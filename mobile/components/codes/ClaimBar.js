import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { CODE_LIFETIME, walkOutlastsCode } from '../../../rules/codes.js';
import { isVisible } from '../../../rules/offers.js';
import { MINUTE } from '../../../rules/time.js';
import { i18n } from '../../config/i18n';
import { useSignInFirst } from '../../hooks/useSignInFirst';
import { useClaimMutation } from '../../redux/api/codes';
import { selectNow } from '../../redux/slices/clock.slice';
import { selectLatestCode } from '../../redux/slices/codes.slice';
import { Button } from '../Button';
import { DirectionsButton } from '../cafes/DirectionsButton';
import { Notice } from '../Notice';
import { selectHoursOnArrival, selectUserMetresTo } from '../offers/offerText';
import { SideBySide } from '../SideBySide';
import { showError } from '../Toasts';
import { selectCodeText, STATUS_LOOKS } from './codeText';

const LIFETIME = { minutes: CODE_LIFETIME / MINUTE };

/** Why a code that is taken now would probably run out unused. */
function selectCaution(state, cafe) {
  if (selectHoursOnArrival(state, cafe).state === 'closed') return i18n.t('claim.closed', LIFETIME);
  const metres = selectUserMetresTo(state, cafe);
  return metres != null && walkOutlastsCode(metres) ? i18n.t('claim.tooFar', LIFETIME) : null;
}

/** Offer detail's foot: Directions and Get code, under what became of the user's last code. */
export function ClaimBar({ offer, cafe, myCode }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const signInFirst = useSignInFirst();
  const [claim, { isLoading }] = useClaimMutation();
  const code = useSelector((state) => selectLatestCode(state, offer.id)) ?? myCode;
  const { status, when } = useSelector((state) => (code ? selectCodeText(state, code) : {}), shallowEqual);
  const isClaimable = useSelector((state) => isVisible(offer, cafe, selectNow(state)));
  const caution = useSelector((state) => selectCaution(state, cafe));
  const isHolding = status === 'open';

  const openCode = ({ id }) => navigate('Code', { id });
  const claimCode = () =>
    claim(offer.id)
      .unwrap()
      .then((reply) => openCode(reply.code), showError);

  return (
    <>
      {status && status !== 'cancelled' && (
        <Notice {...STATUS_LOOKS[status]} message={t(`claim.${status}`, { when })} />
      )}
      {caution && isClaimable && !isHolding && <Notice icon="timer-alert-outline" message={caution} />}
      <SideBySide favoursLast>
        <DirectionsButton kind="secondary" cafe={cafe} />
        <Button
          label={t('claim.getCode')}
          busy={isLoading}
          disabled={!isClaimable && !isHolding}
          onPress={() => (isHolding ? openCode(code) : signInFirst(claimCode))}
        />
      </SideBySide>
    </>
  );
}
