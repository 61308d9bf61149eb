import { z } from 'zod';
import { PROBLEMS } from './problems.js';

const CURRENCY = /^(₺|tl|try)\s*|\s*(₺|tl|try)$/gi;
// Lira, plain or in threes, then kuruş after a mark that is not the one between the threes.
const PRICE =
  /^(?<lira>\d+|[1-9]\d{0,2}(?<mark>[., ])\d{3}(\k<mark>\d{3})*)((?<point>[.,])(?<kurus>\d{1,2}))?$/;
// A thousand and a quarter in Turkish, one and a quarter in English, and the other way round with a comma.
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([., ]\d{3})+)$/;

const tidy = (text) => text.replace(/\s+/g, ' ').trim();
const digitsOf = (text) => Number(text.replace(/\D/g, ''));

/** A price as people type it in, kuruş out. What could be read two ways is refused. */
export const typedPrice = z.string().transform((text, context) => {
  const amount = tidy(text).replace(CURRENCY, '');
  const { lira, mark, point, kurus = '' } = PRICE.exec(amount)?.groups ?? {};
  if (AMBIGUOUS.test(amount)) context.addIssue(PROBLEMS.priceAmbiguous);
  else if (!lira || (mark && mark === point)) context.addIssue(PROBLEMS.priceUnreadable);
  else return digitsOf(lira + kurus.padEnd(2, '0'));
  return z.NEVER;
});

/** What `typedPrice` reads back as the same price, in either language. */
export function priceAsTyped(kurus, language) {
  if (kurus == null) return '';
  const text = (kurus / 100).toFixed(kurus % 100 === 0 ? 0 : 2);
  return language === 'tr' ? text.replace('.', ',') : text;
}

/** A count as people type it in; a number out, or NaN for the next schema to refuse in its own words. */
export const typedCount = z
  .string()
  .transform((text) => (WHOLE_NUMBER.test(tidy(text)) ? digitsOf(text) : NaN));
