import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { createBillingService } from '../../services/BillingService';

/** The paywall's state: the plan on sale, and how the last purchase or restore went. */
export function usePlanOffer(storeAnswer) {
  const dispatch = useDispatch();
  const billing = useMemo(() => createBillingService(dispatch, storeAnswer), [dispatch, storeAnswer]);
  const [loaded, setLoaded] = useState({});
  const [attempt, setAttempt] = useState({});

  const loadPlan = useCallback(() => {
    billing.getPlan().then(
      (plan) => setLoaded({ plan }),
      (planError) => setLoaded((before) => ({ ...before, planError })),
    );
  }, [billing]);
  useEffect(loadPlan, [loadPlan]);

  /** `action` is purchase or restore. */
  async function run(action) {
    setAttempt({ running: action });
    try {
      const { active } = await billing[action]();
      setAttempt(active ? {} : { failure: { key: 'nothing_to_restore' } });
    } catch (failure) {
      setAttempt(failure.key === 'purchase_cancelled' ? {} : { failure });
    }
  }
  return { ...loaded, ...attempt, loadPlan, run };
}
