import { openingState } from './hours.js';
import { HOUR, MINUTE, toMillis } from './time.js';
import { walkMinutes } from './walk.js';

const CLOSING_SOON = HOUR;

/** When someone `metres` away would get there. With no distance known, now. */
const arrivalAt = (metres, now) => (metres == null ? now : now + walkMinutes(metres) * MINUTE);

export const endsBeforeArrival = (offer, metres, now) => toMillis(offer.endsAt) <= arrivalAt(metres, now);

/**
 * What a walker should know of a café's hours: { state, changesAt }, where `state` is
 * unknown, closed, closesFirst (before they get there), closesSoon or open.
 */
export function hoursOnArrival(hours, metres, now) {
  const opening = openingState(hours, now);
  if (!opening) return { state: 'unknown', changesAt: null };
  const { open, changesAt } = opening;
  const closesAt = changesAt ?? Infinity;
  if (!open) return { state: 'closed', changesAt };
  if (closesAt <= arrivalAt(metres, now)) return { state: 'closesFirst', changesAt };
  return { state: closesAt - now <= CLOSING_SOON ? 'closesSoon' : 'open', changesAt };
}
