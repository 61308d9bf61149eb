import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { STORE_ANSWERS } from '../../services/BillingService';
import { Button } from '../Button';
import { FailedState } from '../EmptyState';
import { Choices } from '../forms/ChoiceField';
import { FailureNotice } from '../FailureNotice';
import { FieldGroup } from '../forms/FieldGroup';
import { Notice } from '../Notice';
import { Skeleton } from '../Skeleton';
import { themedStyles } from '../themes/theme';
import { showMessage } from '../Toasts';
import { PriceCard } from './PriceCard';
import { usePlanOffer } from './usePlanOffer';

function HowToGetPlan({ supportEmail: email }) {
  const { t } = useTranslation();
  if (!email) return <Notice tone="neutral" message={t('plan.askOperator')} />;
  const write = () =>
    Linking.openURL(`mailto:${email}`).catch(() => showMessage(email, { icon: 'email-outline' }));
  return (
    <>
      <Notice tone="neutral" message={t('plan.askSupport', { email })} />
      <Button icon="email-outline" label={t('plan.write')} onPress={write} />
    </>
  );
}

/** The monthly plan, with Purchase and Restore. The account reloads by itself once either succeeds. */
export function PlanOffer() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [storeAnswer, setStoreAnswer] = useState('approved');
  const { plan, planError, loadPlan, running, failure, run } = usePlanOffer(storeAnswer);
  if (!plan)
    return planError ? <FailedState error={planError} onRetry={loadPlan} /> : <Skeleton height={160} />;

  const action = (name) => ({
    label: t(`plan.${name}`),
    busy: running === name,
    disabled: Boolean(running),
    onPress: () => run(name),
  });
  return (
    <>
      <PriceCard plan={plan} />
      <View style={styles.actions}>
        <FailureNotice error={failure} />
        {plan.acceptsLocalPurchases ? (
          <Button {...action('purchase')} />
        ) : (
          <HowToGetPlan supportEmail={plan.supportEmail} />
        )}
        <Button kind="secondary" {...action('restore')} />
      </View>
      {plan.acceptsLocalPurchases && (
        <FieldGroup role="radiogroup" label={t('plan.testStore')}>
          <Choices
            options={STORE_ANSWERS}
            labelOf={(answer) => t(`plan.answers.${answer}`)}
            value={storeAnswer}
            onChange={setStoreAnswer}
          />
        </FieldGroup>
      )}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({ actions: { gap: space.sm } }));
