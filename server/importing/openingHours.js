import { WEEKDAYS } from '../../rules/hours.js';
import { hoursSchema } from '../../rules/schemas/cafe.js';

// The weekly part of OpenStreetMap's opening_hours syntax, which is all that a café's `hours` can hold.

const DAY_NAMES = WEEKDAYS.map((day) => day.slice(0, 2));
const DAY = `(?:${DAY_NAMES.join('|')})`;
const DAYS = `(?:${DAY}(?:-${DAY})?|ph)`;
const SPAN = String.raw`\d\d?:\d\d-\d\d?:\d\d`;
const RULE = new RegExp(`^(${DAYS}(?:,${DAYS})*)? ?(${SPAN}(?:,${SPAN})*|off|closed)$`);

/** "fr-mo" runs over the weekend. Public holidays ("ph") have no place in a week. */
function daysIn(range) {
  if (range === 'ph') return [];
  const [first, last = first] = range.split('-').map((name) => DAY_NAMES.indexOf(name));
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, day) => WEEKDAYS[(first + day) % 7]);
}

/** The syntax may count on past midnight: 26:00 is 02:00. */
function toClockTime(time) {
  const [hour, minute] = time.split(':');
  return time === '24:00' ? time : `${String(hour % 24).padStart(2, '0')}:${minute}`;
}

const spansIn = (text) =>
  /^\d/.test(text) ? text.split(',').map((span) => span.split('-').map(toClockTime)) : [];

/** A café's `hours` from such as "Mo-Fr 08:00-22:00; Sa,Su 10:00-02:00", or null if the text says more than that can. */
export function readOpeningHours(text) {
  const tidy = text
    .toLowerCase()
    .replace('24/7', '00:00-24:00')
    .replaceAll('–', '-')
    .replace(/ ?([,;-]) ?/g, '$1');
  const hours = {};
  // A rule after a semicolon replaces its days' hours, and one after a comma adds to them.
  for (const group of tidy.split(';').filter(Boolean)) {
    for (const [position, rule] of group.split(/(?<=\d|off|closed),(?=[a-z])/).entries()) {
      const [, days = 'mo-su', times] = RULE.exec(rule) ?? [];
      if (!times) return null;
      const spans = spansIn(times);
      for (const day of days.split(',').flatMap(daysIn)) {
        hours[day] = position > 0 && spans.length > 0 ? [...(hours[day] ?? []), ...spans] : spans;
      }
    }
  }
  const openDays = WEEKDAYS.filter((day) => hours[day]?.length > 0).map((day) => [day, hours[day]]);
  return (openDays.length > 0 && hoursSchema.safeParse(Object.fromEntries(openDays)).data) || null;
}
