import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { errorText } from '../../config/errorText';
import { ageText, dateTimeText, moneyText } from '../../config/format';
import { selectNow } from '../../redux/slices/clock.slice';
import { Button } from '../Button';
import { FailureNotice } from '../FailureNotice';
import { Dialog } from '../modals/Dialog';
import { Text } from '../Text';
import { themedStyles } from '../themes/theme';
import { Verdict } from '../Verdict';

const ADVISED_REFUSALS = ['expired', 'other_cafe', 'not_found'];

function Refused({ error }) {
  const { t } = useTranslation();
  const now = useSelector(selectNow);
  const { key, redeemedAt } = error;
  const advice = ADVISED_REFUSALS.includes(key) && t(`scan.advice.${key}`);
  const usedAt =
    redeemedAt && t('scan.usedAt', { when: dateTimeText(redeemedAt, now), age: ageText(redeemedAt, now) });
  return <Verdict tone="danger" icon="close-circle" title={errorText(error)} detail={usedAt ?? advice} />;
}

/** The terms are the code's own: those that the customer saw when they took it. */
function WhatToCharge({ code }) {
  const { t } = useTranslation();
  const isGift = code.type === 'gift';
  return (
    <View style={useStyles().terms}>
      <Text variant="heading" centred>
        {code.title}
      </Text>
      <Text variant={isGift ? 'title' : 'display'} color="accent" maxScale={1.5} centred>
        {isGift ? code.giftText : t('scan.charge', { price: moneyText(code.dealPrice) })}
      </Text>
      <Text color="muted" centred>
        {isGift ? t('scan.giftWithPurchase') : t('scan.insteadOf', { price: moneyText(code.originalPrice) })}
      </Text>
    </View>
  );
}

function Actions({ till: { step, error, value, check, redeem }, onNext }) {
  const { t } = useTranslation();
  if (step === 'found' || step === 'redeeming') {
    return (
      <>
        <FailureNotice error={error} />
        <Button label={t('scan.redeem')} busy={step === 'redeeming'} onPress={redeem} />
        <Button
          kind="secondary"
          label={t('common.notNow')}
          disabled={step === 'redeeming'}
          onPress={onNext}
        />
      </>
    );
  }
  if (error?.isUnreachable) return <Button label={t('common.retry')} onPress={() => check(value)} />;
  return <Button label={t(error?.key === 'not_found' ? 'common.retry' : 'scan.next')} onPress={onNext} />;
}

export function TillDialog({ till, onNext }) {
  const { t } = useTranslation();
  const { step, code, error, value = code?.value } = till;
  return (
    <Dialog
      title={value ? t('scan.codeTitle', { value }) : t('scan.code')}
      footer={<Actions till={till} onNext={onNext} />}
      // Staff must see how a redeem ended.
      onClose={step === 'redeeming' ? () => {} : onNext}
    >
      {step === 'redeemed' && <Verdict tone="success" icon="check-circle" title={t('scan.redeemed')} />}
      {step === 'refused' ? <Refused error={error} /> : <WhatToCharge code={code} />}
    </Dialog>
  );
}

const useStyles = themedStyles(({ space }) => ({
  terms: { gap: space.xs, paddingVertical: space.sm },
}));
