import { formatMoney } from '../../rules/money.js';
import { DAY, HOUR, MINUTE, toMillis, turkeyClock, turkeyDayNumber } from '../../rules/time.js';
import { kilometresText, walkLabel } from '../../rules/walk.js';
import { i18n } from './i18n';

// Figures as text in the user's language. Times are Turkey's, wherever the phone is.

const localDecimal = (amount) => (i18n.language === 'tr' ? amount.replace('.', ',') : amount);

const formatTime = (time, pattern) => turkeyClock(time).locale(i18n.language).format(pattern);

export const daysFrom = (now, time) => turkeyDayNumber(time) - turkeyDayNumber(now);

export const moneyText = (kurus) => formatMoney(kurus, i18n.language);

export const percentOffText = (percent) => i18n.t('units.percentOff', { percent });

export const clockText = (time) => formatTime(time, 'HH:mm');

export function dateText(time, now) {
  const isThisYear = turkeyClock(time).year() === turkeyClock(now).year();
  return formatTime(time, isThisYear ? 'D MMM' : 'D MMM YYYY');
}

export const dateTimeText = (time, now) => `${dateText(time, now)} ${clockText(time)}`;

/** "08:00" where that is the next 08:00 to come, else "Fri 08:00". For times within a week. */
export const nextTimeText = (time, now) =>
  formatTime(time, toMillis(time) - now < DAY ? 'HH:mm' : 'ddd HH:mm');

export function walkText(metres) {
  const { unit, amount } = walkLabel(metres);
  return i18n.t(`units.${unit}`, { amount: localDecimal(amount) });
}

export function distanceText(metres) {
  const rounded = Math.round(metres / 10) * 10;
  if (rounded < 1000) return i18n.t('units.m', { amount: rounded });
  return i18n.t('units.km', { amount: localDecimal(kilometresText(metres)) });
}

export function ageText(time, now) {
  const age = now - toMillis(time);
  if (age < MINUTE) return i18n.t('units.justNow');
  if (age < HOUR) return i18n.t('units.minutesAgo', { count: Math.floor(age / MINUTE) });
  if (age < DAY) return i18n.t('units.hoursAgo', { count: Math.floor(age / HOUR) });
  return i18n.t('units.daysAgo', { count: Math.floor(age / DAY) });
}
