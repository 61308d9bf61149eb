const SEPARATORS = {
  en: { group: ',', decimal: '.' },
  tr: { group: '.', decimal: ',' },
};

/** "₺85", "₺85.50", or in Turkish "₺1.250,50". */
export function formatMoney(kurus, language = 'en') {
  const { group, decimal } = SEPARATORS[language];
  const lira = String(Math.floor(kurus / 100)).replace(/\B(?=(\d{3})+$)/g, group);
  const rest = kurus % 100;
  return rest === 0 ? `₺${lira}` : `₺${lira}${decimal}${String(rest).padStart(2, '0')}`;
}

/** A real discount never rounds to 0% or to 100%. */
export function discountPercent({ originalPrice, dealPrice }) {
  return Math.min(99, Math.max(1, Math.round(((originalPrice - dealPrice) * 100) / originalPrice)));
}
