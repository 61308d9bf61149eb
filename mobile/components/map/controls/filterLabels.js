import { i18n } from '../../../config/i18n';

const LABELS = {
  q: (text) => `“${text}”`,
  maxWalk: (amount) => i18n.t('filters.within', { amount }),
  openNow: () => i18n.t('filters.openNow'),
  payment: (option) => i18n.t(`payments.${option}`),
};

/** The filters that are on, in words. The category is left out: its chip shows it. */
export const filterLabels = (filters) =>
  Object.entries(LABELS)
    .filter(([name]) => filters[name])
    .map(([name, describe]) => describe(filters[name]));
