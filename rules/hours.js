import { DAY, MINUTE, startOfTurkeyDay, turkeyDayNumber } from './time.js';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

// 1970-01-01 was a Thursday.
const EPOCH_WEEKDAY = 3;

const sinceMidnight = (clockTime) =>
  (Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3))) * MINUTE;

export const weekdayAt = (time) => WEEKDAYS[(turkeyDayNumber(time) + EPOCH_WEEKDAY) % 7];

/** Opening spans as [opens, closes) in epoch milliseconds, for the days around `now`. */
function spansAround(hours, now, daysAhead) {
  const spans = [];
  // Yesterday's last span may still be running.
  for (let day = -1; day <= daysAhead; day += 1) {
    const midnight = startOfTurkeyDay(now) + day * DAY;
    for (const [from, to] of hours[weekdayAt(midnight)] ?? []) {
      const opens = midnight + sinceMidnight(from);
      const closes = midnight + sinceMidnight(to);
      spans.push([opens, closes > opens ? closes : closes + DAY]);
    }
  }
  return spans;
}

/** Unknown hours count as not open. */
export function isOpenAt(hours, now) {
  return hours != null && spansAround(hours, now, 0).some(([opens, closes]) => opens <= now && now < closes);
}

/**
 * Null for unknown hours, else { open, changesAt }: when it next closes or opens.
 * `changesAt` is null for a café that never does.
 */
export function openingState(hours, now) {
  if (hours == null) return null;
  const spans = spansAround(hours, now, 8).sort((a, b) => a[0] - b[0]);
  let openUntil = now;
  for (const [opens, closes] of spans) {
    if (opens <= openUntil) openUntil = Math.max(openUntil, closes);
    else return openUntil > now ? { open: true, changesAt: openUntil } : { open: false, changesAt: opens };
  }
  return { open: openUntil > now, changesAt: null };
}
