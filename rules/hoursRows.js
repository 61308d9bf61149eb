import { WEEKDAYS } from './hours.js';

// A form shows hours as rows of { days, from, to }, so that "weekdays, 08:00 to 22:00" is entered once.

export function toHoursRows(hours) {
  const rows = [];
  for (const day of WEEKDAYS) {
    for (const span of hours?.[day] ?? []) {
      // A clock picker has no 24:00, and an end at 00:00 means the same.
      const [from, to] = span.map((time) => time.replace('24:00', '00:00'));
      const row = rows.find((other) => other.from === from && other.to === to);
      if (row) row.days.push(day);
      else rows.push({ days: [day], from, to });
    }
  }
  return rows;
}

/** Null, for unknown hours, when no row has a day. */
export function fromHoursRows(rows) {
  const spansOn = (day) =>
    rows
      .filter(({ days }) => days.includes(day))
      .map(({ from, to }) => [from, to])
      .sort();
  const openDays = WEEKDAYS.filter((day) => spansOn(day).length > 0);
  return openDays.length > 0 ? Object.fromEntries(openDays.map((day) => [day, spansOn(day)])) : null;
}
