import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { errorText } from '../../config/errorText';
import { ageText, dateTimeText, moneyText } from '../../config/format';
import { selectNow } from '../../redux/slices/clock.slice';
import { Button } from '../Button';
import { FailureNotice } from '../forms/FailureNotice';
import { Icon } from '../Icon';
import { Dialog } from '../modals/Dialog';
import { Text } from '../Text';
import { themedStyles, useTheme } from '../themes/theme';
import { TONES } from '../themes/tones';

/** Large and coloured, to be read from arm's length. */
function Verdict({ tone, icon, title, detail }) {
  const { fill, ink } = TONES[tone];
  const backgroundColor = useTheme().colors[fill];
  return (
    <View role="alert" accessible style={[useStyles().verdict, { backgroundColor }]}>
      <Icon name={icon} size={64} color={ink} />
      <Text variant="title" color={ink} centred>
        {title}
      </Text>
      {detail && (
        <Text color={ink} centred>
          {detail}
        </Text>
      )}
    </View>
  );
}

function Refused({ error }) {
  const { t } = useTranslation();
  const now = useSelector(selectNow);
  const { redeemedAt } = error;
  const detail =
    redeemedAt && t('scan.usedAt', { when: dateTimeText(redeemedAt, now), age: ageText(redeemedAt, now) });
  return <Verdict tone="danger" icon="close-circle" title={errorText(error)} detail={detail} />;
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
      <Text variant={isGift ? 'title' : 'display'} color="accent" centred>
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
  return <Button label={t('scan.next')} onPress={onNext} />;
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

const useStyles = themedStyles(({ radius, space }) => ({
  verdict: { alignItems: 'center', padding: space.lg, borderRadius: radius.panel },
  terms: { gap: space.xs, paddingVertical: space.sm },
}));
